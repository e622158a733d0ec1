import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import sirv from 'sirv';

import { LOOPBACK_HOST } from '../backend/addresses';

/** Serves the output of `npm run build:preview` on a free loopback port. */
export async function startPreviewServer(): Promise<{ url: string; close: () => void }> {
	const server = createServer(
		sirv(path.join(__dirname, '../dist'), { single: true, etag: true })
	);
	await once(server.listen(0, LOOPBACK_HOST), 'listening');
	return {
		url: `http://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`,
		close: () => server.close().closeAllConnections(),
	};
}
