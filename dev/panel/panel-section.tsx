import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Band } from '@/components/ui/band';
import { Chip } from '@/components/ui/chip';
import { Text } from '@/components/ui/text';

import type { DevTools } from '../dev-tools';

export type SectionProps = { tools: DevTools };

type PanelSectionProps = {
	title: string;
	status?: string;
	/** Buttons by label. */
	actions?: Record<string, () => unknown>;
	children?: ReactNode;
};

export function PanelSection({
	title,
	status,
	actions,
	children,
}: PanelSectionProps): ReactElement {
	return (
		<View className="pb-2">
			<Band label={title} />
			{status ? (
				<Text variant="note" className="px-5 pt-3">
					{status}
				</Text>
			) : null}
			{actions && (
				<View className="flex-row flex-wrap gap-2 px-5 pb-1 pt-3">
					{Object.entries(actions).map(([label, action]) => (
						<Chip key={label} label={label} onPress={() => void action()} />
					))}
				</View>
			)}
			{children}
		</View>
	);
}
