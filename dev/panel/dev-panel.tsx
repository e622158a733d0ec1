import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { Text } from '@/components/ui/text';

import { BackupSection } from './backup-section';
import { ClockSection } from './clock-section';
import { DataSection } from './data-section';
import { MarketSection } from './market-section';
import { NotificationSection } from './notification-section';
import type { SectionProps } from './panel-section';
import { PurchaseSection } from './purchase-section';
import { SurfaceSection } from './surface-section';

export function DevPanel({ tools }: SectionProps): ReactElement {
	return (
		<ScrollView>
			<Text variant="strong" className="px-5 py-4">
				Dev panel
			</Text>
			<ClockSection tools={tools} />
			<DataSection tools={tools} />
			<PurchaseSection tools={tools} />
			<MarketSection tools={tools} />
			<BackupSection tools={tools} />
			<NotificationSection tools={tools} />
			<SurfaceSection tools={tools} />
		</ScrollView>
	);
}
