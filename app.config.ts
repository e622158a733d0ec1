import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import { LANGUAGES } from './src/i18n/languages';
import { PALETTES } from './src/theme/palette';

const { light, dark } = PALETTES;
/** Xcode and Siri identify Brazilian Portuguese by its region. */
const APPLE_LANGUAGES = LANGUAGES.map((language) => (language === 'pt' ? 'pt-BR' : language));
/** Widgets and the watch draw outside React Native, so they bundle their own copies. */
const SURFACE_FONT_PATHS = [
	'./node_modules/@expo-google-fonts/lexend/400Regular/Lexend_400Regular.ttf',
	'./node_modules/@expo-google-fonts/lexend/600SemiBold/Lexend_600SemiBold.ttf',
];

// A publisher supplies these through the environment; see docs/releasing.md.
const bundleId = process.env.EVENDAY_BUNDLE_ID || 'app.evenday';
const appleTeamId = process.env.EVENDAY_APPLE_TEAM_ID;
const buildNumber = process.env.EVENDAY_BUILD_NUMBER || '1';

const appGroup = `group.${bundleId}`;

const androidWidget = {
	name: 'Today',
	label: '@string/surfaces_widget_label',
	description: '@string/surfaces_widget_description',
	previewImage: './assets/images/widget-preview.png',
	minWidth: '180dp',
	minHeight: '48dp',
	targetCellWidth: 4,
	targetCellHeight: 1,
	resizeMode: 'horizontal|vertical',
	// An alarm redraws the widget at midnight. This interval recovers from a lost alarm.
	updatePeriodMillis: 6 * 60 * 60 * 1000,
};

const config: ExpoConfig = {
	name: 'Evenday',
	slug: 'evenday',
	scheme: 'evenday',
	version,
	orientation: 'portrait',
	userInterfaceStyle: 'automatic',
	primaryColor: light.accent,
	icon: './assets/images/icon.png',
	ios: {
		bundleIdentifier: bundleId,
		appleTeamId,
		buildNumber,
		icon: {
			light: './assets/images/icon.png',
			dark: './assets/images/icon-dark.png',
			tinted: './assets/images/icon-tinted.png',
		},
		config: { usesNonExemptEncryption: false },
		privacyManifests: {
			NSPrivacyTracking: false,
			NSPrivacyAccessedAPITypes: [
				{
					NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
					NSPrivacyAccessedAPITypeReasons: ['CA92.1'],
				},
			],
		},
		entitlements: { 'com.apple.security.application-groups': [appGroup] },
	},
	android: {
		package: bundleId,
		versionCode: Number(buildNumber),
		// The app has its own backup. The system's would restore preferences without their records.
		allowBackup: false,
		adaptiveIcon: {
			foregroundImage: './assets/images/adaptive-icon.png',
			monochromeImage: './assets/images/monochrome-icon.png',
			backgroundColor: light.accent,
		},
	},
	web: {
		output: 'single',
		// Absolute, because dev/ uses this config from another project root.
		favicon: require.resolve('./assets/images/favicon.png'),
	},
	plugins: [
		'./plugins/without-unused-capabilities',
		'expo-router',
		'expo-background-task',
		['expo-localization', { supportedLocales: { ios: APPLE_LANGUAGES, android: LANGUAGES } }],
		[
			'expo-notifications',
			{ icon: './assets/images/notification-icon.png', color: light.accent },
		],
		['expo-secure-store', { faceIDPermission: false }],
		[
			'expo-splash-screen',
			{
				image: './assets/images/splash-light.png',
				imageWidth: 180,
				backgroundColor: light.ground,
				dark: { image: './assets/images/splash-dark.png', backgroundColor: dark.ground },
			},
		],
		'react-native-cloud-storage',
		'@bacons/apple-targets',
		[
			'./plugins/with-apple-surfaces',
			{ appGroup, languages: APPLE_LANGUAGES, fontPaths: SURFACE_FONT_PATHS },
		],
		['react-native-android-widget', { widgets: [androidWidget], fonts: SURFACE_FONT_PATHS }],
		['./plugins/with-android-shortcuts', { packageName: bundleId }],
		'./plugins/with-latest-intent',
	],
};

export default config;
