import type { Day } from '@/core/calendar';
import type { Minor } from '@/core/money';

export const AREA_CHART_HEIGHT = 148;
/** Padding for the stroke and the cursor's dot above the highest point. */
const TOP_INSET = 10;
/** Keeps some fill under the lowest point. */
const BOTTOM_INSET = 20;
/** Within a column this wide, only the highest and the lowest position are drawn. */
const COLUMN_WIDTH = 3;

export type ChartPoint = { day: Day; amount: Minor };
export type Position = { x: number; y: number };

/** Scales `points`, oldest first, to the chart. A constant series is centered unless it is zero. */
export function getPositions(points: readonly ChartPoint[], width: number): Position[] {
	const [first, last] = [points[0], points.at(-1)];
	if (!first || !last || width === 0) return [];
	const startMs = Date.parse(first.day);
	const durationMs = Date.parse(last.day) - startMs;
	const minAmount = points.reduce((min, { amount }) => Math.min(min, amount), Infinity);
	const maxAmount = points.reduce((max, { amount }) => Math.max(max, amount), -Infinity);
	const plotHeight = AREA_CHART_HEIGHT - TOP_INSET - BOTTOM_INSET;
	const constantYRatio = maxAmount === 0 ? 1 : 0.5;
	return points.map(({ day, amount }) => {
		const xRatio = durationMs === 0 ? 1 : (Date.parse(day) - startMs) / durationMs;
		const yRatio =
			maxAmount === minAmount
				? constantYRatio
				: (maxAmount - amount) / (maxAmount - minAmount);
		return { x: xRatio * width, y: TOP_INSET + yRatio * plotHeight };
	});
}

/** Bounds the path's length by the chart's width, and keeps every peak and trough. */
function downsamplePositions(positions: readonly Position[]): Position[] {
	const columns = new Map<number, { top: Position; bottom: Position }>();
	for (const position of positions) {
		const columnIndex = Math.floor(position.x / COLUMN_WIDTH);
		const column = columns.get(columnIndex) ?? { top: position, bottom: position };
		if (position.y < column.top.y) column.top = position;
		if (position.y > column.bottom.y) column.bottom = position;
		columns.set(columnIndex, column);
	}
	const extremes = [...columns.values()].flatMap(({ top, bottom }) => [top, bottom]);
	const retained = new Set([positions[0], ...extremes, positions.at(-1)]);
	return positions.filter((position) => retained.has(position));
}

/** Returns SVG path data that starts at the left edge, so a single position is a flat line. */
export function buildLinePath(positions: readonly Position[]): string {
	const [first] = positions;
	if (!first) return '';
	const segments = downsamplePositions(positions).map(
		({ x, y }) => `L${x.toFixed(1)} ${y.toFixed(1)}`
	);
	return `M0 ${first.y.toFixed(1)}${segments.join('')}`;
}
