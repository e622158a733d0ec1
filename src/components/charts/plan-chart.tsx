import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';

import type { Minor } from '@/core/money';
import type { ColorName } from '@/theme/palette';
import { usePalette } from '@/theme/use-palette';

import { AxisLabels } from './axis-labels';

const CHART_HEIGHT = 120;
const MIN_BAR_HEIGHT = 3;
const BAR_WIDTH_RATIO = 0.7;
/** Keeps the plan line below the top edge when no day exceeds it. */
const PLAN_HEADROOM = 1.25;

export type PlanBar = { key: string; amount: Minor; tone: ColorName };

type PlanChartProps = { label: string; plan: Minor; bars: PlanBar[]; axisLabels: string[] };

/** One bar a day, with the plan as a dashed line. */
export function PlanChart({ label, plan, bars, axisLabels }: PlanChartProps): ReactElement {
	const palette = usePalette();
	const maxAmount = Math.max(plan * PLAN_HEADROOM, 1, ...bars.map(({ amount }) => amount));
	const slotPercent = 100 / bars.length;
	const planY = CHART_HEIGHT * (1 - Math.max(plan, 0) / maxAmount);
	return (
		<View
			accessible
			role="img"
			aria-label={label}
			className="gap-2 border-b border-rule px-5 pb-4 pt-6"
		>
			<Svg width="100%" height={CHART_HEIGHT}>
				<Line
					x1={0}
					x2="100%"
					y1={planY}
					y2={planY}
					stroke={palette.muted}
					strokeDasharray="4 4"
				/>
				{bars.map(({ key, amount, tone }, index) => {
					const height = Math.max((CHART_HEIGHT * amount) / maxAmount, MIN_BAR_HEIGHT);
					return (
						<Rect
							key={key}
							x={`${index * slotPercent}%`}
							y={CHART_HEIGHT - height}
							width={`${slotPercent * BAR_WIDTH_RATIO}%`}
							height={height}
							rx={2}
							fill={palette[tone]}
						/>
					);
				})}
			</Svg>
			<AxisLabels labels={axisLabels} />
		</View>
	);
}
