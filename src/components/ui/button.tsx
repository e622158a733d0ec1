import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { Icon } from './icon';
import { Pressable } from './pressable';
import { Text } from './text';

const VARIANTS = {
	primary: { background: 'bg-accent', tone: 'onAccent' },
	secondary: { background: 'bg-chip', tone: 'ink' },
	plain: { background: '', tone: 'accent' },
	danger: { background: 'bg-chip', tone: 'over' },
} as const;

const SIZE_CLASSES = { regular: 'rounded-button px-5', key: 'rounded-field px-2' };

type PressProps = { label: string; onPress: () => void; disabled?: boolean; testID?: string };

type ButtonProps = PressProps & {
	variant?: keyof typeof VARIANTS;
	/** `key` matches the keys of the bar above the keyboard. */
	size?: keyof typeof SIZE_CLASSES;
	icon?: LucideIcon;
	/** Layout only, such as `grow`. */
	className?: string;
};

export function Button({
	label,
	variant = 'primary',
	size = 'regular',
	icon,
	className = '',
	...props
}: ButtonProps): ReactElement {
	const { background, tone } = VARIANTS[variant];
	return (
		<Pressable
			{...props}
			role="button"
			className={`min-h-12 max-w-full flex-row items-center justify-center gap-2 py-2 active:opacity-70 ${SIZE_CLASSES[size]} ${background} ${props.disabled ? 'opacity-50' : ''} ${className}`}
		>
			{icon && <Icon icon={icon} tone={tone} size={18} />}
			<Text variant="strong" tone={tone} className="shrink text-center">
				{label}
			</Text>
		</Pressable>
	);
}

export function IconButton({
	label,
	icon,
	...props
}: PressProps & { icon: LucideIcon; isRepeatable?: boolean }): ReactElement {
	return (
		<Pressable
			{...props}
			role="button"
			aria-label={label}
			className={`h-11 w-11 items-center justify-center rounded-full active:bg-chip ${props.disabled ? 'opacity-30' : ''}`}
		>
			<Icon icon={icon} tone="ink" size={22} />
		</Pressable>
	);
}
