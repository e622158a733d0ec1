import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './text';

/** A tinted section heading, with an optional total on the right. */
export function Band({ label, value }: { label: string; value?: string }): ReactElement {
	return (
		<View className="min-h-8 flex-row flex-wrap items-center justify-between gap-x-3 bg-band px-5 py-2">
			<Text variant="label" tone="muted" role="heading" aria-level={2} className="shrink">
				{label}
			</Text>
			{value !== undefined && (
				<Text variant="label" tone="muted" className="shrink">
					{value}
				</Text>
			)}
		</View>
	);
}
