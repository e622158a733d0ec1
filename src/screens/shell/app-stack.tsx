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

function isSheetRoute(route: { name: string }): boolean {
	return route.name.startsWith('(sheets)/');
}

export function AppStack(): ReactElement {
	const animation = useReducedMotion() ? 'fade' : 'default';
	return (
		<Stack
			screenOptions={({ route, navigation }) => {
				if (isSheetRoute(route)) return SHEET_OPTIONS;
				const { routes } = navigation.getState();
				const routeIndex = routes.findIndex(({ key }) => key === route.key);
				// Over a sheet iOS defaults to a page sheet, where the screen's top inset is wrong.
				const isOverSheet = routes.slice(0, routeIndex).some(isSheetRoute);
				const presentation = isOverSheet ? 'fullScreenModal' : 'card';
				return { headerShown: false, animation, presentation };
			}}
		/>
	);
}
