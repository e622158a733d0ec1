import { useState, type KeyboardEvent, type ReactElement } from 'react';
import { Platform, View, type AccessibilityActionEvent } from 'react-native';

import type { ChartPoint } from './area-geometry';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
/** A month steps by day; a longer range takes larger steps, so that it can be crossed as quickly. */
const MAX_STEP_COUNT = 31;

export type ChartStepperProps = {
	label: string;
	points: readonly ChartPoint[];
	describePoint: (point: ChartPoint) => string;
	/** Receives null when the chart loses keyboard focus. */
	onStep: (index: number | null) => void;
};

/** A transparent slider over a chart, through which screen readers and keyboards reach its points. */
export function ChartStepper({
	label,
	points,
	describePoint,
	onStep,
}: ChartStepperProps): ReactElement {
	const lastIndex = points.length - 1;
	const largeStep = Math.ceil(lastIndex / MAX_STEP_COUNT);
	const [index, setIndex] = useState(lastIndex);
	const point = points[index];

	function moveIndex(offset: number): void {
		const nextIndex = Math.min(Math.max(index + offset, 0), lastIndex);
		setIndex(nextIndex);
		onStep(nextIndex);
	}

	function resetIndex(): void {
		setIndex(lastIndex);
		onStep(null);
	}

	function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
		moveIndex(nativeEvent.actionName === 'increment' ? largeStep : -largeStep);
	}

	function handleKeyDown(event: KeyboardEvent): void {
		const offsetsByKey: Record<string, number> = {
			ArrowLeft: -1,
			ArrowDown: -1,
			ArrowRight: 1,
			ArrowUp: 1,
			PageDown: -largeStep,
			PageUp: largeStep,
			Home: -lastIndex,
			End: lastIndex,
		};
		const offset = offsetsByKey[event.key];
		if (offset === undefined) return;
		event.preventDefault();
		moveIndex(offset);
	}

	// Phones would read a numeric range aloud as a percentage, so only the browser gets one.
	const platformProps = Platform.select<object>({
		web: {
			role: 'slider',
			tabIndex: 0,
			'aria-valuemin': 0,
			'aria-valuemax': lastIndex,
			'aria-valuenow': index,
			onKeyDown: handleKeyDown,
			onBlur: resetIndex,
		},
		default: {
			accessibilityRole: 'adjustable',
			accessibilityActions: ACCESSIBILITY_ACTIONS,
			onAccessibilityAction: handleAccessibilityAction,
		},
	});
	return (
		<View
			accessible
			aria-label={label}
			aria-valuetext={point && describePoint(point)}
			className="absolute bottom-0 left-0 right-0 top-0"
			{...platformProps}
		/>
	);
}
