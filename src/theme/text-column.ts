import { PixelRatio, Platform, type DimensionValue, type ViewStyle } from 'react-native';

/**
 * Style for text in a wrapping row. Its neighbours move to the next line when the text would get
 * less than `minWidth` points, scaled by the system text size, so that words stay whole.
 */
export function getTextColumnStyle(
	minWidth: number
): Pick<ViewStyle, 'flexBasis' | 'flexGrow' | 'flexShrink'> {
	const flexBasis =
		Platform.OS === 'web'
			? (`${minWidth / 16}rem` as DimensionValue)
			: minWidth * PixelRatio.getFontScale();
	return { flexBasis, flexGrow: 1, flexShrink: 1 };
}
