/** Checks the native sources and the generated projects as far as is possible without their SDKs. */
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { isDeepStrictEqual } from 'node:util';

import { listAndroidChecks } from './android-checks';
import type { Check } from './check';
import { listIosChecks } from './ios-checks';
import { listNativeFiles, readProjectFile } from './native-files';
import { runPrebuild } from './prebuild';
import { findSyntaxErrorLines, type NativeLanguage } from './syntax';

function buildSyntaxCheck(language: NativeLanguage, extension: string): Check {
	const filePaths = listNativeFiles(extension);
	const errorLocations = filePaths.flatMap((filePath) =>
		findSyntaxErrorLines(language, readProjectFile(filePath)).map(
			(line) => `${filePath}:${line}`
		)
	);
	return {
		name: `Syntax of ${filePaths.length} ${extension} files`,
		actual: errorLocations,
		expected: [],
	};
}

async function listProjectChecks(): Promise<Check[]> {
	const directory = mkdtempSync(path.join(tmpdir(), 'evenday-prebuild-'));
	try {
		runPrebuild(directory);
		return [...listIosChecks(directory), ...(await listAndroidChecks(directory))];
	} finally {
		rmSync(directory, { recursive: true });
	}
}

function reportCheck({ name, actual, expected }: Check): void {
	if (isDeepStrictEqual(actual, expected)) {
		console.log(`pass  ${name}`);
		return;
	}
	console.log(`FAIL  ${name}`);
	console.dir({ actual, expected }, { depth: null });
	process.exitCode = 1;
}

async function runChecks(): Promise<void> {
	reportCheck(buildSyntaxCheck('swift', '.swift'));
	reportCheck(buildSyntaxCheck('kotlin', '.kt'));
	for (const check of await listProjectChecks()) reportCheck(check);
}

void runChecks();
