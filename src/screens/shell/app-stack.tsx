import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

const SHEET_OPTIONS = {
	headerShown: false,
	presentation: 'transparentModal',
	// The sheet animates itself in, and must not delay the keyboard or the new figure.
	animation: 'none',
	contentStyle: { backgroundColor: 'transparent' },
} as const;

export function AppStack(): ReactElement {
	const animation = useReducedMotion() ? 'fade' : 'default';
	return (
		<Stack
			screenOptions={({ route }) =>
				route.name.startsWith('(sheets)/')
					? SHEET_OPTIONS
					: { headerShown: false, animation }
			}
		/>
	);
}
