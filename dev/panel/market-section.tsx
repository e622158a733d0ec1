import { useEffect, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { ChipGroup } from '@/components/forms/chip-group';

import { DEV_STAND_IN_URL } from '../backend/addresses';
import { createControlClient, MARKET_MODES, type MarketMode } from '../backend/control-client';
import { PanelSection, type SectionProps } from './panel-section';

const control = createControlClient(DEV_STAND_IN_URL);

const MODE_LABELS = { healthy: 'Healthy', unavailable: '503', hang: 'Hang' };

export function MarketSection({ tools }: SectionProps): ReactElement {
	const { timestamp } = useStore(tools.app.localTime);
	const [mode, setMode] = useState<MarketMode>();

	useEffect(() => {
		control.getMode().then(setMode, () => setMode(undefined));
	}, []);

	// Dates the sources' data by the dev clock.
	useEffect(() => {
		if (mode === 'healthy') void control.setPublicationTime(timestamp);
	}, [mode, timestamp]);

	return (
		<PanelSection
			title="Market sources"
			status={
				mode
					? 'The app asks at most every 15 minutes: move the clock after a change.'
					: 'The dev backend is not running.'
			}
			actions={{
				'USD 1.08': () => control.setRate('USD', 1.08),
				'USD 1.25': () => control.setRate('USD', 1.25),
			}}
		>
			<ChipGroup
				label="Source mode"
				options={MARKET_MODES.map((value) => ({ value, label: MODE_LABELS[value] }))}
				value={mode}
				onChange={(value) => void control.setMode(value).then(() => setMode(value))}
			/>
		</PanelSection>
	);
}
