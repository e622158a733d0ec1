import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import { useApp } from '@/hooks/use-app';
import { useI18n } from '@/i18n/use-i18n';
import { usePalette } from '@/theme/use-palette';

import { ToastHost } from './toast-host';

/** The ledger's status decides which routes exist. */
export function RootLayout(): ReactElement {
	const status = useStore(useApp().ledger, (state) => state.status);
	const { locale } = useI18n();
	const { ground } = usePalette();
	const theme = useMemo(
		() => ({
			...DefaultTheme,
			colors: { ...DefaultTheme.colors, background: ground, card: ground },
		}),
		[ground]
	);

	useEffect(() => {
		if (Platform.OS === 'web') document.documentElement.lang = locale;
	}, [locale]);

	return (
		<GestureHandlerRootView style={{ flex: 1 }}>
			<KeyboardProvider>
				<ThemeProvider value={theme}>
					<Stack screenOptions={{ headerShown: false }}>
						<Stack.Protected guard={status === 'ready'}>
							<Stack.Screen name="(app)" />
						</Stack.Protected>
						<Stack.Protected guard={status === 'empty'}>
							<Stack.Screen name="welcome" />
							<Stack.Screen name="onboarding" options={{ gestureEnabled: false }} />
						</Stack.Protected>
						<Stack.Protected guard={status !== 'ready' && status !== 'empty'}>
							<Stack.Screen name="recovery" />
						</Stack.Protected>
					</Stack>
				</ThemeProvider>
				<ToastHost />
				<StatusBar style="auto" />
			</KeyboardProvider>
		</GestureHandlerRootView>
	);
}
