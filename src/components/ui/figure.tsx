import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Text, type TextProps } from './text';

const DIGIT_WIDTH_EM = 0.66;
const SEPARATOR_WIDTH_EM = 0.32;
const SCREEN_GUTTERS = 40;

/** Returns the largest font size, up to `maxSize`, at which the amount `text` fits `width`. */
export function getFittedFontSize(text: string, width: number, maxSize: number): number {
	const separatorCount = text.match(/[.,\s'’]/g)?.length ?? 0;
	const widthEm =
		(text.length - separatorCount) * DIGIT_WIDTH_EM + separatorCount * SEPARATOR_WIDTH_EM;
	return Math.floor(Math.min(maxSize, width / widthEm));
}

type FigureProps = Omit<TextProps, 'children' | 'variant'> & { children: string; size?: number };

/** A headline amount. It follows the system text size but shrinks to stay on one line. */
export function Figure({ children, size = 36, ...props }: FigureProps): ReactElement {
	const { width: windowWidth, fontScale } = useWindowDimensions();
	const [width, setWidth] = useState(windowWidth - SCREEN_GUTTERS);
	const fontSize = getFittedFontSize(children, width, size * fontScale);
	return (
		<View
			className="self-stretch"
			onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
		>
			<Text
				{...props}
				variant="figure"
				numberOfLines={1}
				allowFontScaling={false}
				style={{ fontSize, lineHeight: Math.ceil(fontSize * 1.25) }}
			>
				{children}
			</Text>
		</View>
	);
}
