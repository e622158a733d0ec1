import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const LANGUAGES = ['en', 'pt', 'de', 'fr', 'it', 'nl'];
const PINE = '#1F6B5C';

// A publisher supplies these through the environment; see docs/releasing.md.
const bundleId = process.env.EVENDAY_BUNDLE_ID || 'app.evenday';
const appleTeamId = process.env.EVENDAY_APPLE_TEAM_ID;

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
		icon: {
			light: './assets/images/icon.png',
			dark: './assets/images/icon-dark.png',
			tinted: './assets/images/icon-tinted.png',
		},
		config: { usesNonExemptEncryption: false },
		entitlements: { 'com.apple.security.application-groups': [`group.${bundleId}`] },
	},
	android: {
		package: bundleId,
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
	],
};

export default config;
