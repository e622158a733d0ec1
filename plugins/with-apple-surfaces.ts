/**
 * Completes the targets that @bacons/apple-targets creates: it shares source directories between
 * chosen targets, and gives each the app group's name and its fonts.
 */
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { PBXFileSystemSynchronizedRootGroup, PBXNativeTarget, XcodeProject } from '@bacons/xcode';
import { build as serializeProject } from '@bacons/xcode/json';
import {
	CodeGenerator,
	IOSConfig,
	withAppDelegate,
	withFinalizedMod,
	withInfoPlist,
	type ConfigPlugin,
} from 'expo/config-plugins';

type Options = {
	appGroup: string;
	languages: string[];
	/** Relative to the project root. */
	fontPaths: string[];
};

const GROUP_NAME = 'Surfaces';

const APP = 'Evenday';
const WIDGET = 'EvendayWidget';
const WATCH = 'EvendayWatch';
const WATCH_WIDGET = 'EvendayWatchWidget';
const ALL_TARGETS = [APP, WIDGET, WATCH, WATCH_WIDGET];

const TARGETS_BY_DIRECTORY = {
	'modules/surfaces/ios/Core': ALL_TARGETS,
	'targets/localization': ALL_TARGETS,
	'targets/common': [WIDGET, WATCH, WATCH_WIDGET],
	// App Shortcuts must be compiled into the app itself, not into a library.
	'targets/app': [APP],
};

function getTarget(project: XcodeProject, name: string): PBXNativeTarget {
	const target = project.rootObject.props.targets.find(({ props }) => props.name === name);
	if (!target || !PBXNativeTarget.is(target)) throw new Error(`Xcode target ${name} not found`);
	return target;
}

function addSharedFiles(project: XcodeProject, fontPaths: string[]): void {
	const { mainGroup } = project.rootObject.props;
	if (mainGroup.getChildGroups().some(({ props }) => props.name === GROUP_NAME)) return;
	const group = mainGroup.createGroup({ name: GROUP_NAME, sourceTree: '<group>' });

	for (const [directory, targetNames] of Object.entries(TARGETS_BY_DIRECTORY)) {
		const directoryGroup = PBXFileSystemSynchronizedRootGroup.create(project, {
			path: path.posix.join('..', directory),
			explicitFileTypes: {},
			explicitFolders: [],
			sourceTree: '<group>',
		});
		group.props.children.push(directoryGroup);
		for (const targetName of targetNames) {
			const { props } = getTarget(project, targetName);
			props.fileSystemSynchronizedGroups ??= [];
			props.fileSystemSynchronizedGroups.push(directoryGroup);
		}
	}

	for (const fontPath of fontPaths) {
		const fileRef = group.createFile({
			path: path.posix.join('..', fontPath),
			sourceTree: '<group>',
		});
		for (const targetName of [WIDGET, WATCH]) {
			getTarget(project, targetName).getResourcesBuildPhase().createFile({ fileRef });
		}
	}
}

/** A finalized mod, because the targets exist only after every other Xcode mod has run. */
const withSharedFiles: ConfigPlugin<Options> = (config, { appGroup, languages, fontPaths }) =>
	withFinalizedMod(config, [
		'ios',
		(modConfig) => {
			const projectPath = IOSConfig.Paths.getPBXProjectPath(modConfig.modRequest.projectRoot);
			const project = XcodeProject.open(projectPath);
			addSharedFiles(project, fontPaths);
			project.rootObject.props.knownRegions = [...languages, 'Base'];
			// Targets inherit this project-level setting, and each Info.plist refers to it.
			const { buildConfigurations } = project.rootObject.props.buildConfigurationList.props;
			for (const { props } of buildConfigurations) {
				Object.assign(props.buildSettings, { EVENDAY_APP_GROUP: appGroup });
			}
			writeFileSync(projectPath, serializeProject(project.toJSON()));
			return modConfig;
		},
	]);

const withAppGroupKey: ConfigPlugin = (config) =>
	withInfoPlist(config, (modConfig) => {
		modConfig.modResults.EvendayAppGroup = '$(EVENDAY_APP_GROUP)';
		return modConfig;
	});

/** The Expo module cannot make this call, because it cannot see the app target's types. */
const withShortcutsObserver: ConfigPlugin = (config) =>
	withAppDelegate(config, (modConfig) => {
		modConfig.modResults.contents = CodeGenerator.mergeContents({
			src: modConfig.modResults.contents,
			newSrc: '    EvendayShortcuts.observeCategories()',
			anchor: /return super\.application\(application, didFinishLaunchingWithOptions/,
			offset: 0,
			tag: 'evenday-shortcuts',
			comment: '//',
		}).contents;
		return modConfig;
	});

const withAppleSurfaces: ConfigPlugin<Options> = (config, options) =>
	withShortcutsObserver(withAppGroupKey(withSharedFiles(config, options)));

export default withAppleSurfaces;
