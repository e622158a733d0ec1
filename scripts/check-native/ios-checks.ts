import { readFileSync } from 'node:fs';
import path from 'node:path';

import {
	PBXCopyFilesBuildPhase,
	PBXNativeTarget,
	XcodeProject,
	type AnyBuildPhase,
} from '@bacons/xcode';
import plist from '@expo/plist';

import type { Check } from './check';
import { APPLE_TEAM_ID, BUNDLE_ID, listLinkedModules } from './prebuild';

const LOCAL_MODULES = ['icloud-metadata', 'surfaces'];
const APP_GROUP = `group.${BUNDLE_ID}`;
const APP_GROUP_ENTITLEMENT = { 'com.apple.security.application-groups': [APP_GROUP] };

const EXPECTED_TARGETS = {
	Evenday: {
		bundleId: BUNDLE_ID,
		embeddedProducts: ['EvendayWatch.app', 'EvendayWidget.appex'],
		sourceDirectories: ['Core', 'app', 'localization'],
		entitlements: {
			...APP_GROUP_ENTITLEMENT,
			'com.apple.developer.icloud-container-environment': 'Production',
			'com.apple.developer.icloud-container-identifiers': [`iCloud.${BUNDLE_ID}`],
			'com.apple.developer.icloud-services': ['CloudDocuments'],
			'com.apple.developer.ubiquity-container-identifiers': [`iCloud.${BUNDLE_ID}`],
		},
	},
	EvendayWidget: {
		bundleId: `${BUNDLE_ID}.widget`,
		embeddedProducts: [],
		sourceDirectories: ['Core', 'common', 'localization', 'widget'],
		entitlements: APP_GROUP_ENTITLEMENT,
	},
	EvendayWatch: {
		bundleId: `${BUNDLE_ID}.watch`,
		embeddedProducts: ['EvendayWatchWidget.appex'],
		sourceDirectories: ['Core', 'common', 'localization', 'watch'],
		entitlements: APP_GROUP_ENTITLEMENT,
	},
	EvendayWatchWidget: {
		bundleId: `${BUNDLE_ID}.watch.widget`,
		embeddedProducts: [],
		sourceDirectories: ['Core', 'common', 'localization', 'watch-widget'],
		entitlements: APP_GROUP_ENTITLEMENT,
	},
};

function readPlist(
	target: PBXNativeTarget,
	pathSetting: 'CODE_SIGN_ENTITLEMENTS' | 'INFOPLIST_FILE'
): Record<string, unknown> {
	const filePath = path.join(
		target.getXcodeProject().getProjectRoot(),
		String(target.getDefaultBuildSetting(pathSetting))
	);
	return { ...plist.parse(readFileSync(filePath, 'utf8')) };
}

function listFileNames(phase: AnyBuildPhase): string[] {
	return phase.getFileReferences().map((file) => file.getDisplayName());
}

function summarizeTarget(target: PBXNativeTarget): unknown {
	const { buildPhases, fileSystemSynchronizedGroups = [] } = target.props;
	return {
		bundleId: target.getDefaultBuildSetting('PRODUCT_BUNDLE_IDENTIFIER'),
		embeddedProducts: buildPhases
			.filter((phase) => PBXCopyFilesBuildPhase.is(phase))
			.flatMap(listFileNames)
			.sort(),
		sourceDirectories: fileSystemSynchronizedGroups
			.map(({ props }) => path.basename(props.path ?? ''))
			.sort(),
		entitlements: readPlist(target, 'CODE_SIGN_ENTITLEMENTS'),
	};
}

function listTargetChecks(target: PBXNativeTarget): Check[] {
	const { name } = target.props;
	const info = readPlist(target, 'INFOPLIST_FILE');
	const resourceNames = listFileNames(target.getResourcesBuildPhase());
	return [
		{
			name: `${name}: signing team`,
			actual: target.getDefaultBuildSetting('DEVELOPMENT_TEAM'),
			expected: APPLE_TEAM_ID,
		},
		{
			name: `${name}: app group key`,
			actual: info.EvendayAppGroup,
			expected: '$(EVENDAY_APP_GROUP)',
		},
		{
			name: `${name}: bundled fonts`,
			actual: resourceNames.filter((fileName) => fileName.endsWith('.ttf')),
			expected: info.UIAppFonts ?? [],
		},
	];
}

export function listIosChecks(directory: string): Check[] {
	const project = XcodeProject.open(
		path.join(directory, 'ios/Evenday.xcodeproj/project.pbxproj')
	);
	const { targets, buildConfigurationList } = project.rootObject.props;
	const nativeTargets = targets.filter((target) => PBXNativeTarget.is(target));
	const readAppFile = (name: string): string =>
		readFileSync(path.join(directory, 'ios/Evenday', name), 'utf8');
	const appInfo = plist.parse(readAppFile('Info.plist'));
	return [
		{
			name: 'iOS: targets, embedding, sources and entitlements',
			actual: Object.fromEntries(
				nativeTargets.map((target) => [target.props.name, summarizeTarget(target)])
			),
			expected: EXPECTED_TARGETS,
		},
		...nativeTargets.flatMap(listTargetChecks),
		{
			name: 'iOS: app group setting in Debug and Release',
			actual: buildConfigurationList.props.buildConfigurations.map(({ props }) =>
				Reflect.get(props.buildSettings, 'EVENDAY_APP_GROUP')
			),
			expected: [APP_GROUP, APP_GROUP],
		},
		{
			name: 'iOS: background modes',
			actual: appInfo.UIBackgroundModes,
			expected: ['processing'],
		},
		{
			name: 'iOS: permission prompts',
			actual: Object.keys(appInfo).filter((key) => key.endsWith('UsageDescription')),
			// A build phase of expo-dev-client removes this key from release builds.
			expected: ['NSLocalNetworkUsageDescription'],
		},
		{
			name: 'iOS: the app delegate registers Siri’s categories',
			actual: readAppFile('AppDelegate.swift').includes(
				'EvendayShortcuts.observeCategories()'
			),
			expected: true,
		},
		{
			name: 'iOS: the local modules are linked',
			actual: listLinkedModules(directory, 'apple')
				.filter((name) => LOCAL_MODULES.includes(name))
				.sort(),
			expected: LOCAL_MODULES,
		},
	];
}
