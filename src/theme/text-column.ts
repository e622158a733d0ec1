import { PixelRatio, Platform, type DimensionValue, type ViewStyle } from 'react-native';

/** Of body text, in points. */
const CHARACTER_WIDTH = 9.5;
const MIN_CHARACTERS_PER_LINE = 11;

/**
 * Style for `text` in a wrapping row. Its neighbors move to the next line before a word would
 * break or the lines would get too short, at any system text size.
 */
export function getTextColumnStyle(
	text: string
): Pick<ViewStyle, 'flexBasis' | 'flexGrow' | 'flexShrink'> {
	const wordLengths = text.split(' ').map((word) => word.length);
	const minWidth =
		CHARACTER_WIDTH * Math.max(Math.min(text.length, MIN_CHARACTERS_PER_LINE), ...wordLengths);
	const flexBasis =
		Platform.OS === 'web'
			? (`${minWidth / 16}rem` as DimensionValue)
			: minWidth * PixelRatio.getFontScale();
	return { flexBasis, flexGrow: 1, flexShrink: 1 };
}
