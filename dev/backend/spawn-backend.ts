import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { devNull } from 'node:os';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';

import type { Environment } from '../../server/settings';

export type BackendProcess = { url: string; child: ChildProcess; exitCode: Promise<number | null> };

/** Runs the backend's entry point on a free port, with `environment` as its only settings. */
export async function spawnBackend(environment: Environment): Promise<BackendProcess> {
	const child = spawn(process.execPath, ['--import', 'tsx', 'server/main.ts'], {
		// A developer's .env file could point the backend at real sources.
		env: { NODE_ENV: 'production', DOTENV_PATH: devNull, PORT: '0', ...environment },
	});
	const exitCode = once(child, 'exit').then(() => child.exitCode);
	const errorOutput = text(child.stderr);

	let url: string | undefined;
	const logLines = createInterface(child.stdout);
	for await (const line of logLines) {
		url = /Server listening at ([^"]+)/.exec(line)?.[1];
		if (url) break;
	}
	if (!url) throw new Error(`Backend exited with code ${await exitCode}: ${await errorOutput}`);

	// Discards the remaining log, so that a full pipe cannot block the backend.
	logLines.close();
	child.stdout.resume();
	return { url, child, exitCode };
}
