import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const LANGUAGES = {
	ios: ['en', 'pt-BR', 'de', 'fr', 'it', 'nl'],
	android: ['en', 'pt', 'de', 'fr', 'it', 'nl'],
};
const PINE = '#1F6B5C';
/** Widgets and the watch draw outside React Native, so they bundle their own copies. */
const SURFACE_FONT_PATHS = [
	'./node_modules/@expo-google-fonts/lexend/400Regular/Lexend_400Regular.ttf',
	'./node_modules/@expo-google-fonts/lexend/700Bold/Lexend_700Bold.ttf',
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
	primaryColor: PINE,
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
			backgroundColor: PINE,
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
		['expo-localization', { supportedLocales: LANGUAGES }],
		['expo-notifications', { icon: './assets/images/notification-icon.png', color: PINE }],
		['expo-secure-store', { faceIDPermission: false }],
		[
			'expo-splash-screen',
			{
				image: './assets/images/splash-light.png',
				imageWidth: 180,
				backgroundColor: '#FFFDF8',
				dark: { image: './assets/images/splash-dark.png', backgroundColor: '#16140F' },
			},
		],
		'react-native-cloud-storage',
		'@bacons/apple-targets',
		[
			'./plugins/with-apple-surfaces',
			{ appGroup, languages: LANGUAGES.ios, fontPaths: SURFACE_FONT_PATHS },
		],
		['react-native-android-widget', { widgets: [androidWidget], fonts: SURFACE_FONT_PATHS }],
		['./plugins/with-android-shortcuts', { packageName: bundleId }],
	],
};

export default config;
