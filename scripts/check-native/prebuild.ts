import { execFileSync } from 'node:child_process';
import { cpSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_ROOT } from './native-files';

/** Differs from the default, so that a hard-coded identifier fails the checks. */
export const BUNDLE_ID = 'org.example.budget';
export const APPLE_TEAM_ID = 'ABCDE12345';

const COPIED_PATHS = [
	'package.json',
	'app.config.ts',
	'assets',
	'modules',
	'plugins',
	'src',
	'targets',
];

function runCli(directory: string, executable: string, cliArguments: string[]): string {
	return execFileSync(process.execPath, [require.resolve(executable), ...cliArguments], {
		cwd: directory,
		encoding: 'utf8',
		stdio: 'pipe',
		env: {
			...process.env,
			CI: '1',
			EXPO_OFFLINE: '1',
			EXPO_NO_TELEMETRY: '1',
			EVENDAY_BUNDLE_ID: BUNDLE_ID,
			EVENDAY_APPLE_TEAM_ID: APPLE_TEAM_ID,
		},
	});
}

/** Copies the project into the empty `directory` and generates ios/ and android/ there. */
export function runPrebuild(directory: string): void {
	for (const copiedPath of COPIED_PATHS) {
		cpSync(path.join(PROJECT_ROOT, copiedPath), path.join(directory, copiedPath), {
			recursive: true,
		});
	}
	symlinkSync(
		path.join(PROJECT_ROOT, 'node_modules'),
		path.join(directory, 'node_modules'),
		'junction'
	);
	runCli(directory, 'expo/bin/cli', ['prebuild', '--no-install']);
}

/** Returns the names of the Expo modules that the native build would link. */
export function listLinkedModules(directory: string, platform: 'apple' | 'android'): string[] {
	const output = runCli(directory, 'expo/bin/autolinking', [
		'resolve',
		'--platform',
		platform,
		'--json',
	]);
	const { modules }: { modules: { packageName: string }[] } = JSON.parse(output);
	return modules.map(({ packageName }) => packageName);
}
