import type { ReactElement } from 'react';
import {
	Pressable as NativePressable,
	type GestureResponderEvent,
	type PressableProps as NativePressableProps,
} from 'react-native';

const DOUBLE_TAP_MS = 300;
const DOUBLE_TAP_RADIUS = 24;

let previousTap = { timeMs: -Infinity, pageX: 0, pageY: 0 };

/** Records the tap, and returns whether it is the second half of a double tap. */
function detectDoubleTap({ timeStamp, nativeEvent }: GestureResponderEvent): boolean {
	const { pageX, pageY } = nativeEvent;
	const isClose =
		timeStamp - previousTap.timeMs < DOUBLE_TAP_MS &&
		Math.hypot(pageX - previousTap.pageX, pageY - previousTap.pageY) < DOUBLE_TAP_RADIUS;
	previousTap = { timeMs: timeStamp, pageX, pageY };
	// A browser also counts clicks itself, and reports 0 for the keyboard.
	const isSingleClick = 'detail' in nativeEvent && Number(nativeEvent.detail) < 2;
	return isClose && !isSingleClick;
}

type PressableProps = NativePressableProps & {
	/** For a control that people tap quickly on purpose, such as a stepper. */
	isRepeatable?: boolean;
};

/** Ignores the second press of a double tap, which could activate a newly rendered control. */
export function Pressable({ onPress, isRepeatable, ...props }: PressableProps): ReactElement {
	function handlePress(event: GestureResponderEvent): void {
		if (!detectDoubleTap(event) || isRepeatable) onPress?.(event);
	}
	return <NativePressable {...props} onPress={handlePress} />;
}
