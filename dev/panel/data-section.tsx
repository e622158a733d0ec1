import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { SAMPLE_PRESETS } from '../samples/sample-ledger';
import { PanelSection, type SectionProps } from './panel-section';

export function DataSection({ tools }: SectionProps): ReactElement {
	const { disk } = tools.services.files;
	const isFull = useStore(disk, (state) => state.isFull);
	return (
		<PanelSection
			title="Data"
			actions={{
				'Load a few months': () => tools.loadSample(SAMPLE_PRESETS.fewMonths),
				'Load ten years': () => tools.loadSample(SAMPLE_PRESETS.tenYears),
				[isFull ? 'Free the disk' : 'Fill the disk']: () =>
					disk.setState({ isFull: !isFull }),
				'Wipe app data': () => tools.wipeAppData().then(() => location.assign('/')),
			}}
		/>
	);
}
