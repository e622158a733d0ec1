import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from './button';
import { IconDisc } from './icon';
import { Text } from './text';

export type Action = { label: string; onPress: () => void };

type EmptyStateProps = { message: string; icon?: LucideIcon; action?: Action };

/** One sentence and its action. */
export function EmptyState({ message, icon, action }: EmptyStateProps): ReactElement {
	return (
		<View className="items-center gap-3 px-8 py-9">
			{icon && <IconDisc icon={icon} />}
			<Text tone="muted" className="max-w-full text-center">
				{message}
			</Text>
			{action && <Button variant="secondary" className="mt-1" {...action} />}
		</View>
	);
}
