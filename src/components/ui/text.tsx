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
	/** Text in a header grows only a little with the system text size, as the system's own does. */
	isInHeader?: boolean;
};

/** Android's font padding pushes Lexend off center. */
const PLATFORM_STYLE = Platform.select({ android: { includeFontPadding: false } });

const MAX_HEADER_SCALE = 1.2;

/** Browsers ignore `maxFontSizeMultiplier`. */
function getWebHeaderClasses(variant: TextProps['variant']): string {
	if (variant === 'title') return 'web:text-[min(1.375rem,26px)] web:leading-tight';
	if (variant === 'note') return 'web:text-[min(0.8125rem,16px)] web:leading-tight';
	return 'web:text-[min(0.9375rem,18px)] web:leading-tight';
}

export function Text({
	variant = 'body',
	tone = 'ink',
	isInHeader,
	className = '',
	style,
	...props
}: TextProps): ReactElement {
	return (
		<NativeText
			maxFontSizeMultiplier={isInHeader ? MAX_HEADER_SCALE : undefined}
			{...props}
			className={`web:min-w-0 ${VARIANT_CLASSES[variant]} ${TONE_CLASSES[tone]} ${isInHeader ? getWebHeaderClasses(variant) : ''} ${className}`}
			style={[PLATFORM_STYLE, style]}
		/>
	);
}
