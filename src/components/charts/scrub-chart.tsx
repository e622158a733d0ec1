import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { ColorName } from '@/theme/palette';

import { AreaPlot } from './area-chart';
import { getPositions, type ChartPoint } from './area-geometry';
import { ChartCursor } from './chart-cursor';
import { ChartStepper, type ChartStepperProps } from './chart-stepper';

/** A drag scrubs once it has moved this far sideways, and scrolls if it moves this far vertically first. */
const DRAG_THRESHOLD = 10;

type ScrubChartProps = Pick<ChartStepperProps, 'label' | 'describePoint'> & {
	/** One for every day, oldest first. */
	points: readonly ChartPoint[];
	tone: ColorName;
	/** Receives the index under the cursor, or null without a cursor. Needs a stable identity. */
	onSelect: (index: number | null) => void;
};

/** An area chart with a cursor. A drag changes only shared values, so it does not render the chart. */
export function ScrubChart({
	points,
	tone,
	onSelect,
	...stepperProps
}: ScrubChartProps): ReactElement {
	const [width, setWidth] = useState(0);
	const positions = useMemo(() => getPositions(points, width), [points, width]);
	const selectedIndex = useSharedValue<number | null>(null);
	const lastIndex = points.length - 1;

	useEffect(() => selectedIndex.set(null), [selectedIndex, lastIndex]);

	useAnimatedReaction(
		() => selectedIndex.get(),
		(index, previousIndex) => {
			if (index !== previousIndex) scheduleOnRN(onSelect, index);
		}
	);

	const pan = useMemo(
		() =>
			Gesture.Pan()
				.activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
				.failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
				.onUpdate(({ x }) => {
					const ratio = Math.min(Math.max(x / width, 0), 1);
					selectedIndex.set(Math.round(ratio * lastIndex));
				})
				.onFinalize(() => selectedIndex.set(null)),
		[selectedIndex, width, lastIndex]
	);

	return (
		<GestureDetector gesture={pan} touchAction="pan-y">
			<View
				collapsable={false}
				onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
			>
				<AreaPlot positions={positions} tone={tone} />
				<ChartCursor positions={positions} selectedIndex={selectedIndex} tone={tone} />
				<ChartStepper
					key={lastIndex}
					{...stepperProps}
					points={points}
					onStep={(index) => selectedIndex.set(index)}
				/>
			</View>
		</GestureDetector>
	);
}
