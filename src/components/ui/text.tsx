import type { ReactElement } from 'react';
import { Text as NativeText, Platform, type TextProps as NativeTextProps } from 'react-native';

const VARIANT_CLASSES = {
	display: 'font-semibold text-display',
	title: 'font-semibold text-title',
	strong: 'font-semibold text-body',
	medium: 'font-medium text-body',
	body: 'font-regular text-body',
	note: 'font-regular text-note',
	noteStrong: 'font-semibold text-note',
	caption: 'font-regular text-label',
	captionStrong: 'font-semibold text-label',
	label: 'font-regular text-label uppercase tracking-[0.6px]',
	/** The caller sets the size. */
	figure: 'font-semibold',
};

const TONE_CLASSES = {
	ink: 'text-ink',
	muted: 'text-muted',
	accent: 'text-accent',
	onAccent: 'text-onAccent',
	over: 'text-over',
	vault: 'text-vault',
	ground: 'text-ground',
};

export type TextTone = keyof typeof TONE_CLASSES;

export type TextProps = NativeTextProps & {
	variant?: keyof typeof VARIANT_CLASSES;
	tone?: TextTone;
};

/** Android's font padding pushes Lexend off center. */
const PLATFORM_STYLE = Platform.select({ android: { includeFontPadding: false } });

export function Text({
	variant = 'body',
	tone = 'ink',
	className = '',
	style,
	...props
}: TextProps): ReactElement {
	return (
		<NativeText
			{...props}
			className={`web:min-w-0 ${VARIANT_CLASSES[variant]} ${TONE_CLASSES[tone]} ${className}`}
			style={[PLATFORM_STYLE, style]}
		/>
	);
}
