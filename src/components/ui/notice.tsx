import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Action } from './empty-state';
import { Icon } from './icon';
import { Pressable } from './pressable';
import { Text } from './text';

type NoticeProps = { icon: LucideIcon; message: string; action: Action; testID?: string };

/** A tinted row that asks for one action. The whole row is the button. */
export function Notice({ icon, message, action, testID }: NoticeProps): ReactElement {
	return (
		<Pressable
			role="button"
			testID={testID}
			onPress={action.onPress}
			className="min-h-15 flex-row items-center gap-3 border-b border-rule bg-tint px-5 py-2.5 active:opacity-70"
		>
			<Icon icon={icon} tone="accent" />
			<View className="flex-1">
				<Text variant="medium" tone="accent">
					{action.label}
				</Text>
				<Text variant="note">{message}</Text>
			</View>
			<Icon icon={ChevronRight} tone="accent" size={18} />
		</Pressable>
	);
}
