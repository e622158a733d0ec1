/** Static launcher shortcuts. Their file must state the package name, so prebuild generates it. */
import path from 'node:path';

import {
	AndroidConfig,
	withAndroidManifest,
	withDangerousMod,
	XML,
	type ConfigPlugin,
} from 'expo/config-plugins';

/** Lets the assistant start a shortcut by its label. */
const ASSISTANT_CAPABILITY = 'actions.intent.OPEN_APP_FEATURE';

/** The resources are in modules/surfaces/android. */
const SHORTCUTS = [
	{ route: 'log', label: '@string/surfaces_new_expense' },
	{ route: 'breakdown', label: '@string/surfaces_breakdown' },
];

function buildIntentAttributes(packageName: string, route: string): XML.XMLObject {
	return {
		'android:action': 'android.intent.action.VIEW',
		'android:data': `evenday://${route}`,
		'android:targetPackage': packageName,
		'android:targetClass': `${packageName}.MainActivity`,
	};
}

function buildShortcutsXml(packageName: string): XML.XMLObject {
	const capability = {
		$: { 'android:name': ASSISTANT_CAPABILITY },
		intent: {
			$: buildIntentAttributes(packageName, ''),
			parameter: { $: { 'android:name': 'feature', 'android:key': 'feature' } },
		},
	};
	const shortcut = SHORTCUTS.map(({ route, label }) => ({
		$: {
			'android:shortcutId': route,
			'android:shortcutShortLabel': label,
			'android:icon': `@drawable/surfaces_shortcut_${route}`,
		},
		intent: { $: buildIntentAttributes(packageName, route) },
		'capability-binding': {
			$: { 'android:key': ASSISTANT_CAPABILITY },
			'parameter-binding': { $: { 'android:key': 'feature', 'android:value': label } },
		},
	}));
	const namespaces = { 'xmlns:android': 'http://schemas.android.com/apk/res/android' };
	return { shortcuts: { $: namespaces, capability, shortcut } };
}

const withShortcutsFile: ConfigPlugin<string> = (config, packageName) =>
	withDangerousMod(config, [
		'android',
		async (modConfig) => {
			const { platformProjectRoot } = modConfig.modRequest;
			await XML.writeXMLAsync({
				path: path.join(platformProjectRoot, 'app/src/main/res/xml/shortcuts.xml'),
				xml: buildShortcutsXml(packageName),
			});
			return modConfig;
		},
	]);

const withShortcutsMetadata: ConfigPlugin = (config) =>
	withAndroidManifest(config, (modConfig) => {
		const activity = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults);
		const attributes = {
			'android:name': 'android.app.shortcuts',
			'android:resource': '@xml/shortcuts',
		};
		Object.assign(activity, { 'meta-data': [{ $: attributes }] });
		return modConfig;
	});

const withAndroidShortcuts: ConfigPlugin<{ packageName: string }> = (config, { packageName }) =>
	withShortcutsMetadata(withShortcutsFile(config, packageName));

export default withAndroidShortcuts;
