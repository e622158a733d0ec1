import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import { dependencies } from '../../package.json';
import type { Check } from './check';
import { BUNDLE_ID, listLinkedModules } from './prebuild';

const { getMainActivityOrThrow, getMainApplicationOrThrow, readAndroidManifestAsync } =
	AndroidConfig.Manifest;

const APP_SOURCES = 'android/app/src/main';
const MODULE_SOURCES = 'modules/surfaces/android/src/main';

/** Merges the manifests in the source tree. Gradle adds those of Maven dependencies to these. */
async function listPermissions(directory: string): Promise<string[]> {
	const librarySources = Object.keys(dependencies).map(
		(name) => `node_modules/${name}/android/src/main`
	);
	const manifests = await Promise.all(
		[APP_SOURCES, MODULE_SOURCES, ...librarySources]
			.map((sources) => path.join(directory, sources, 'AndroidManifest.xml'))
			.filter((filePath) => existsSync(filePath))
			.map((filePath) => readAndroidManifestAsync(filePath))
	);
	const declarations = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
	const permissions = new Set(declarations.map(({ $ }) => $['android:name']));
	for (const { $ } of declarations) {
		if ($['tools:node'] === 'remove') permissions.delete($['android:name']);
	}
	return [...permissions].sort();
}

function listMatches(text: string, pattern: RegExp): (string | undefined)[] {
	return [...text.matchAll(pattern)].map((match) => match[1]);
}

/** Returns the module's strings and drawables that `xml` refers to and that do not exist. */
function listMissingResources(directory: string, xml: string): unknown[] {
	const resourceDirectory = path.join(directory, MODULE_SOURCES, 'res');
	const strings = readFileSync(path.join(resourceDirectory, 'values/strings.xml'), 'utf8');
	return [
		...listMatches(xml, /@string\/(surfaces_\w+)/g).filter(
			(name) => !strings.includes(`name="${name}"`)
		),
		...listMatches(xml, /@drawable\/(surfaces_\w+)/g).filter(
			(name) => !existsSync(path.join(resourceDirectory, `drawable/${name}.xml`))
		),
	];
}

export async function listAndroidChecks(directory: string): Promise<Check[]> {
	const readText = (filePath: string): string =>
		readFileSync(path.join(directory, filePath), 'utf8');
	const appManifestPath = `${APP_SOURCES}/AndroidManifest.xml`;
	const moduleManifestPath = `${MODULE_SOURCES}/AndroidManifest.xml`;
	const shortcutsPath = `${APP_SOURCES}/res/xml/shortcuts.xml`;
	const mainActivityPath = `${APP_SOURCES}/java/${BUNDLE_ID.replaceAll('.', '/')}/MainActivity.kt`;
	const appManifest = await readAndroidManifestAsync(path.join(directory, appManifestPath));
	const moduleManifest = await readAndroidManifestAsync(path.join(directory, moduleManifestPath));
	const tile = moduleManifest.manifest.application?.[0]?.service?.[0];
	const referringXml = [
		appManifestPath,
		moduleManifestPath,
		shortcutsPath,
		`${APP_SOURCES}/res/values/strings.xml`,
	]
		.map(readText)
		.join('\n');

	return [
		{
			name: 'Android: permissions',
			actual: await listPermissions(directory),
			expected: [
				'android.permission.INTERNET',
				'android.permission.POST_NOTIFICATIONS',
				'android.permission.RECEIVE_BOOT_COMPLETED',
				'android.permission.VIBRATE',
			],
		},
		{
			name: 'Android: the widget provider that WidgetRefreshReceiver.kt names',
			actual: getMainApplicationOrThrow(appManifest).receiver?.map(
				({ $ }) => $['android:name']
			),
			expected: ['.widget.Today'],
		},
		{
			name: 'Android: Quick Settings tile',
			actual: {
				exported: tile?.$['android:exported'],
				permission: tile?.$['android:permission'],
				action: tile?.['intent-filter']?.[0]?.action?.[0]?.$['android:name'],
			},
			expected: {
				exported: 'true',
				permission: 'android.permission.BIND_QUICK_SETTINGS_TILE',
				action: 'android.service.quicksettings.action.QS_TILE',
			},
		},
		{
			name: 'Android: the launcher activity declares the shortcuts',
			actual: Reflect.get(getMainActivityOrThrow(appManifest), 'meta-data')?.[0].$[
				'android:resource'
			],
			expected: '@xml/shortcuts',
		},
		{
			name: 'Android: links of the assistant capability and the shortcuts',
			actual: listMatches(readText(shortcutsPath), /android:data="([^"]*)"/g),
			expected: ['evenday://', 'evenday://log', 'evenday://breakdown'],
		},
		{
			name: 'Android: target package of the shortcuts',
			actual: new Set(
				listMatches(readText(shortcutsPath), /android:targetPackage="([^"]*)"/g)
			),
			expected: new Set([BUNDLE_ID]),
		},
		{
			name: 'Android: the launcher activity stores a new intent',
			actual: readText(mainActivityPath).includes('setIntent(intent)'),
			expected: true,
		},
		{
			name: 'Android: no resource is missing',
			actual: listMissingResources(directory, referringXml),
			expected: [],
		},
		{
			name: 'Android: the surfaces module is linked',
			actual: listLinkedModules(directory, 'android').includes('surfaces'),
			expected: true,
		},
	];
}
