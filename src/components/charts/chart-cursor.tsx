import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import Svg, { Line } from 'react-native-svg';

import type { ColorName } from '@/theme/palette';
import { usePalette } from '@/theme/use-palette';

import { AREA_CHART_HEIGHT, type Position } from './area-geometry';

const DOT_RADIUS = 7;

const styles = StyleSheet.create({
	cursor: { position: 'absolute', top: 0, left: -DOT_RADIUS },
	dot: {
		position: 'absolute',
		top: -DOT_RADIUS,
		width: DOT_RADIUS * 2,
		height: DOT_RADIUS * 2,
		borderRadius: DOT_RADIUS,
		borderWidth: 2,
	},
});

type ChartCursorProps = {
	positions: readonly Position[];
	/** Null hides the cursor. */
	selectedIndex: SharedValue<number | null>;
	tone: ColorName;
};

/** A dashed line with a dot on the selected position, moved on the UI thread. */
export function ChartCursor({ positions, selectedIndex, tone }: ChartCursorProps): ReactElement {
	const palette = usePalette();
	// Arrays of numbers are copied to the UI thread faster than an array of objects.
	const xValues = useMemo(() => positions.map(({ x }) => x), [positions]);
	const yValues = useMemo(() => positions.map(({ y }) => y), [positions]);

	const cursorStyle = useAnimatedStyle(() => ({
		opacity: selectedIndex.get() === null ? 0 : 1,
		transform: [{ translateX: xValues[selectedIndex.get() ?? 0] ?? 0 }],
	}));
	const dotStyle = useAnimatedStyle(() => ({
		transform: [{ translateY: yValues[selectedIndex.get() ?? 0] ?? 0 }],
	}));
	const dotColors = { backgroundColor: palette[tone], borderColor: palette.ground };

	return (
		<Animated.View testID="chart-cursor" style={[styles.cursor, cursorStyle]}>
			<Svg width={DOT_RADIUS * 2} height={AREA_CHART_HEIGHT}>
				<Line
					x1={DOT_RADIUS}
					x2={DOT_RADIUS}
					y1={0}
					y2={AREA_CHART_HEIGHT}
					stroke={palette.muted}
					strokeDasharray="3 3"
				/>
			</Svg>
			<Animated.View style={[styles.dot, dotColors, dotStyle]} />
		</Animated.View>
	);
}
