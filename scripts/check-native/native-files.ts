import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const PROJECT_ROOT = path.join(__dirname, '..', '..');

/** Returns the project-relative paths under modules/ and targets/ that end with `suffix`. */
export function listNativeFiles(suffix: string): string[] {
	return ['modules', 'targets'].flatMap((directory) =>
		readdirSync(path.join(PROJECT_ROOT, directory), { recursive: true, encoding: 'utf8' })
			.filter((filePath) => filePath.endsWith(suffix))
			.map((filePath) => path.join(directory, filePath))
	);
}

export function readProjectFile(filePath: string): string {
	return readFileSync(path.join(PROJECT_ROOT, filePath), 'utf8');
}
