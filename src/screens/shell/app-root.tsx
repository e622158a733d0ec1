import '@/global.css';
import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';

import { AppContext } from '@/hooks/use-app';
import type { App } from '@/store/app';
import { FONTS } from '@/theme/fonts';
import { PALETTES } from '@/theme/palette';
import { PaletteContext } from '@/theme/use-palette';

void SplashScreen.preventAutoHideAsync();

const routes = require.context('../../../app', true, /\.tsx?$/);

/** Separate from `AppRoot`, because rendering `ExpoRoot` again remounts every screen. */
function PaletteProvider({ children }: { children: ReactElement }): ReactElement {
	const palette = useColorScheme() === 'dark' ? PALETTES.dark : PALETTES.light;
	return <PaletteContext value={palette}>{children}</PaletteContext>;
}

/** What both entry points render. The splash screen stays until records and fonts have loaded. */
export function AppRoot({ app }: { app: App }): ReactElement | null {
	const [areFontsLoaded, fontError] = useFonts(FONTS);
	const [isStateLoaded, setIsStateLoaded] = useState(false);
	const isReady = isStateLoaded && (areFontsLoaded || fontError !== null);

	useEffect(() => {
		void app.loadState().then(() => setIsStateLoaded(true));
	}, [app]);

	useEffect(() => {
		if (!isReady) return;
		SplashScreen.hide();
		void app.refreshAll();
	}, [app, isReady]);

	if (!isReady) return null;
	return (
		<AppContext value={app}>
			<I18nextProvider i18n={app.i18n}>
				<PaletteProvider>
					<ExpoRoot context={routes} />
				</PaletteProvider>
			</I18nextProvider>
		</AppContext>
	);
}
