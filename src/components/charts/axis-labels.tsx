import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '../ui/text';

/** Labels spaced evenly under a chart. */
export function AxisLabels({ labels }: { labels: readonly string[] }): ReactElement {
	return (
		<View aria-hidden className="flex-row justify-between gap-2">
			{labels.map((label, index) => (
				<Text key={index} variant="note" tone="muted" className="shrink">
					{label}
				</Text>
			))}
		</View>
	);
}
