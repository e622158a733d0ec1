import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import type { PressableProps } from 'react-native';

import { Icon } from './icon';
import { Pressable } from './pressable';
import { Text } from './text';

type ChipProps = Pick<PressableProps, 'aria-label' | 'aria-expanded' | 'testID' | 'onPress'> & {
	label: string;
	icon?: LucideIcon;
	trailingIcon?: LucideIcon;
	/** Makes the chip a radio button. */
	selected?: boolean;
	isInHeader?: boolean;
};

export function Chip({
	label,
	icon,
	trailingIcon,
	selected,
	isInHeader,
	...props
}: ChipProps): ReactElement {
	const tone = selected ? 'onAccent' : 'ink';
	return (
		<Pressable
			{...props}
			role={selected === undefined ? 'button' : 'radio'}
			aria-checked={selected}
			className={`min-h-11 min-w-11 max-w-64 flex-row items-center justify-center gap-1.5 rounded-full px-3.5 py-1 active:opacity-70 ${selected ? 'bg-accent' : 'bg-chip'}`}
		>
			{icon && <Icon icon={icon} tone={tone} size={16} />}
			<Text
				variant={selected ? 'noteStrong' : 'note'}
				tone={tone}
				isInHeader={isInHeader}
				className="shrink"
			>
				{label}
			</Text>
			{trailingIcon && <Icon icon={trailingIcon} tone={tone} size={16} />}
		</Pressable>
	);
}
