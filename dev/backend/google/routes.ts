/** A stand-in for Google's sign-in and Drive, built from their documentation. */
import type { FastifyInstance } from 'fastify';

import { Accounts } from './accounts';
import { controlRoutes } from './control-routes';
import { driveRoutes } from './drive-routes';
import { oauthRoutes } from './oauth-routes';

export async function googleRoutes(app: FastifyInstance): Promise<void> {
	const accounts = new Accounts();
	await app.register(oauthRoutes, { accounts });
	await app.register(driveRoutes, { accounts });
	await app.register(controlRoutes, { accounts });
}
