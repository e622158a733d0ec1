/** Reports the size of the exported release bundles, and fails if they hold development code. */
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const BUNDLE_DIRECTORY = 'dist/_expo/static/js';
const RELEASE_ENTRY = '/index.tsx';
const DEVELOPMENT_SOURCE = /^\/(dev|test|e2e|bench|scripts|server)\/|^\/src\/.*__tests__/;

function checkBundle(platform: string): void {
	const directory = path.join(BUNDLE_DIRECTORY, platform);
	const mapName = readdirSync(directory).find((name) => name.endsWith('.map'));
	if (!mapName) throw new Error(`${directory} has no source map`);
	const mapPath = path.join(directory, mapName);
	const { sources } = JSON.parse(readFileSync(mapPath, 'utf8')) as { sources: string[] };

	// Proves that source paths are relative to the project root, as DEVELOPMENT_SOURCE assumes.
	if (!sources.includes(RELEASE_ENTRY))
		throw new Error(`${mapPath} does not list ${RELEASE_ENTRY}`);
	const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
	if (developmentSources.length > 0) {
		throw new Error(`The ${platform} bundle contains ${developmentSources.join(', ')}`);
	}
	const megabytes = statSync(mapPath.replace(/\.map$/, '')).size / 1e6;
	console.log(
		`${platform}: ${megabytes.toFixed(2)} MB, ${sources.length} modules, no development code`
	);
}

checkBundle('ios');
checkBundle('android');
