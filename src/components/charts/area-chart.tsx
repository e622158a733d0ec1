import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { ColorName } from '@/theme/palette';
import { usePalette } from '@/theme/use-palette';

import {
	AREA_CHART_HEIGHT,
	buildLinePath,
	getPositions,
	type ChartPoint,
	type Position,
} from './area-geometry';
import { AxisLabels } from './axis-labels';

const FILL_OPACITY = 0.11;

type AreaPlotProps = { positions: readonly Position[]; tone: ColorName };

export function AreaPlot({ positions, tone }: AreaPlotProps): ReactElement {
	const color = usePalette()[tone];
	const linePath = useMemo(() => buildLinePath(positions), [positions]);
	const areaPath = linePath && `${linePath}V${AREA_CHART_HEIGHT}H0Z`;
	return (
		<Svg width="100%" height={AREA_CHART_HEIGHT}>
			<Path d={areaPath} fill={color} fillOpacity={FILL_OPACITY} />
			<Path d={linePath} fill="none" stroke={color} strokeWidth={2} strokeLinejoin="round" />
		</Svg>
	);
}

type AreaChartProps = {
	/** Oldest first. They are spaced by date, so days may be missing. */
	points: readonly ChartPoint[];
	tone: ColorName;
	/** The chart's spoken form. */
	label: string;
	axisLabels?: readonly string[];
};

/** Fills its parent's width; the caller supplies the gutters. */
export function AreaChart({ points, tone, label, axisLabels }: AreaChartProps): ReactElement {
	const [width, setWidth] = useState(0);
	const positions = useMemo(() => getPositions(points, width), [points, width]);
	return (
		<View
			accessible
			role="img"
			aria-label={label}
			className="gap-2"
			onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
		>
			<AreaPlot positions={positions} tone={tone} />
			{axisLabels && <AxisLabels labels={axisLabels} />}
		</View>
	);
}
