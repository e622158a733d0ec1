import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View, type PressableProps } from 'react-native';

import { getTextColumnStyle } from '@/theme/text-column';

import { Icon } from './icon';
import { Pressable } from './pressable';
import { Text, type TextTone } from './text';

export type RowProps = Pick<
	PressableProps,
	'role' | 'aria-label' | 'aria-checked' | 'aria-expanded' | 'testID' | 'disabled'
> & {
	title: string;
	/** Truncates a long title. Only for text that a press reveals in full. */
	maxTitleLines?: number;
	subtitle?: string;
	value?: string;
	/** A second line under the value. */
	valueDetail?: string;
	/** `total` sets title and value in bold, `amount` the value alone; `hint` mutes the value. */
	variant?: keyof typeof VARIANTS;
	tone?: TextTone;
	valueTone?: TextTone;
	icon?: LucideIcon;
	/** Replaces `icon`, usually with an `IconDisc`. */
	leading?: ReactNode;
	trailing?: ReactNode;
	onPress?: () => void;
};

const VARIANTS = {
	plain: { title: 'body', value: 'medium', valueTone: 'ink' },
	amount: { title: 'body', value: 'strong', valueTone: 'ink' },
	total: { title: 'strong', value: 'strong', valueTone: 'ink' },
	hint: { title: 'body', value: 'note', valueTone: 'muted' },
} as const;

const ROW_CLASSES = 'min-h-13 flex-row items-center gap-3 border-b border-rule px-5 py-2.5';

/** A full-width ruled row. The value wraps under the title when both do not fit one line. */
export function Row({
	title,
	maxTitleLines,
	subtitle,
	value,
	valueDetail,
	variant = 'plain',
	tone,
	valueTone,
	icon,
	leading,
	trailing,
	...props
}: RowProps): ReactElement {
	const styles = VARIANTS[variant];
	const content = (
		<>
			{leading ?? (icon && <Icon icon={icon} tone={tone} />)}
			<View className="flex-1 flex-row flex-wrap items-center gap-x-3">
				<View style={getTextColumnStyle(`${title} ${subtitle ?? ''}`)}>
					<Text variant={styles.title} tone={tone} numberOfLines={maxTitleLines}>
						{title}
					</Text>
					{subtitle ? (
						<Text variant="note" tone="muted">
							{subtitle}
						</Text>
					) : null}
				</View>
				{value !== undefined && (
					<View className="ml-auto max-w-full">
						<Text
							variant={styles.value}
							tone={valueTone ?? styles.valueTone}
							className="text-right"
						>
							{value}
						</Text>
						{valueDetail ? (
							<Text variant="note" tone="muted" className="text-right">
								{valueDetail}
							</Text>
						) : null}
					</View>
				)}
			</View>
			{trailing}
		</>
	);
	if (props.onPress) {
		return (
			<Pressable role="button" {...props} className={`${ROW_CLASSES} active:bg-band`}>
				{content}
			</Pressable>
		);
	}
	return (
		<View accessible={!trailing} testID={props.testID} className={ROW_CLASSES}>
			{content}
		</View>
	);
}

/** A row that opens another screen. */
export function LinkRow(props: RowProps & { onPress: () => void }): ReactElement {
	return <Row variant="hint" {...props} trailing={<Icon icon={ChevronRight} size={18} />} />;
}
