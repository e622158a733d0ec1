/**
 * Removes capabilities and permissions that libraries add by default and the app does not use.
 * Mods run in reverse order, so this plugin must come first in app.config.ts.
 */
import {
	AndroidConfig,
	withEntitlementsPlist,
	withInfoPlist,
	type ConfigPlugin,
} from 'expo/config-plugins';

const UNUSED_ANDROID_PERMISSIONS = [
	// The project template and expo-file-system.
	'android.permission.READ_EXTERNAL_STORAGE',
	'android.permission.WRITE_EXTERNAL_STORAGE',
	'android.permission.SYSTEM_ALERT_WINDOW',
	// A dependency of expo-secure-store. No stored value requires authentication.
	'android.permission.USE_BIOMETRIC',
	'android.permission.USE_FINGERPRINT',
	// Dependencies of expo-notifications: push messages, the install referrer and icon badges.
	'com.google.android.c2dm.permission.RECEIVE',
	'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
	'android.permission.READ_APP_BADGE',
	'com.anddoes.launcher.permission.UPDATE_COUNT',
	'com.htc.launcher.permission.READ_SETTINGS',
	'com.htc.launcher.permission.UPDATE_SHORTCUT',
	'com.huawei.android.launcher.permission.CHANGE_BADGE',
	'com.huawei.android.launcher.permission.READ_SETTINGS',
	'com.huawei.android.launcher.permission.WRITE_SETTINGS',
	'com.majeur.launcher.permission.UPDATE_BADGE',
	'com.oppo.launcher.permission.READ_SETTINGS',
	'com.oppo.launcher.permission.WRITE_SETTINGS',
	'com.sec.android.provider.badge.permission.READ',
	'com.sec.android.provider.badge.permission.WRITE',
	'com.sonyericsson.home.permission.BROADCAST_BADGE',
	'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
	'me.everything.badger.permission.BADGE_COUNT_READ',
	'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

const withoutUnusedPermissions: ConfigPlugin = (config) =>
	AndroidConfig.Permissions.withBlockedPermissions(config, UNUSED_ANDROID_PERMISSIONS);

/** Every notification is local. */
const withoutPushNotifications: ConfigPlugin = (config) =>
	withEntitlementsPlist(config, (modConfig) => {
		delete modConfig.modResults['aps-environment'];
		return modConfig;
	});

const withoutUnusedInfoKeys: ConfigPlugin = (config) =>
	withInfoPlist(config, (modConfig) => {
		const info = modConfig.modResults;
		// Backups are app data, so the app shows no directory in iCloud Drive.
		delete info.NSUbiquitousContainers;
		// expo-background-task uses only the `processing` mode.
		info.UIBackgroundModes = info.UIBackgroundModes?.filter((mode) => mode !== 'fetch');
		return modConfig;
	});

const withoutUnusedCapabilities: ConfigPlugin = (config) =>
	withoutUnusedInfoKeys(withoutPushNotifications(withoutUnusedPermissions(config)));

export default withoutUnusedCapabilities;
