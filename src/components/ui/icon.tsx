import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/theme/palette';
import { usePalette } from '@/theme/use-palette';

type IconProps = { icon: LucideIcon; tone?: ColorName; size?: number };

/** Decorative: the control around it carries the accessible name. */
export const Icon = memo(function Icon({
	icon: Glyph,
	tone = 'muted',
	size = 20,
}: IconProps): ReactElement {
	return (
		<View aria-hidden>
			<Glyph color={usePalette()[tone]} size={size} />
		</View>
	);
});

export function IconDisc({ icon, tone = 'accent' }: Omit<IconProps, 'size'>): ReactElement {
	return (
		<View
			className={`h-10 w-10 items-center justify-center rounded-full ${tone === 'accent' ? 'bg-tint' : 'bg-band'}`}
		>
			<Icon icon={icon} tone={tone} />
		</View>
	);
}
