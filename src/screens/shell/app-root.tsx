import '@/global.css';
import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { I18nextProvider, useTranslation } from 'react-i18next';
import { useColorScheme } from 'react-native';

import { AppContext } from '@/hooks/use-app';
import { createLocalizer, LocalizerContext } from '@/i18n/use-i18n';
import type { App } from '@/store/app';
import { FONTS } from '@/theme/fonts';
import { PALETTES } from '@/theme/palette';
import { PaletteContext } from '@/theme/use-palette';

void SplashScreen.preventAutoHideAsync();

const routes = require.context('../../../app', true, /\.tsx?$/);

/** Separate from `AppRoot`, because rendering `ExpoRoot` again remounts every screen. */
function DisplayProvider({ children }: { children: ReactElement }): ReactElement {
	const palette = useColorScheme() === 'dark' ? PALETTES.dark : PALETTES.light;
	const { t, i18n } = useTranslation();
	const localizer = useMemo(() => createLocalizer(t, i18n.language), [t, i18n.language]);
	return (
		<PaletteContext value={palette}>
			<LocalizerContext value={localizer}>{children}</LocalizerContext>
		</PaletteContext>
	);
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
				<DisplayProvider>
					<ExpoRoot context={routes} />
				</DisplayProvider>
			</I18nextProvider>
		</AppContext>
	);
}
