import 'dotenv/config';
import { createServer } from './create-server';
import { parseSettings } from './settings';

/** How long open requests may take to finish; Docker kills a container after 10 seconds. */
const SHUTDOWN_TIMEOUT_MS = 9000;

async function startServer(): Promise<void> {
	const settings = parseSettings(process.env);
	const server = await createServer(settings);

	function stopServer(signal: NodeJS.Signals): void {
		server.log.info({ signal }, 'Shutting down');
		setTimeout(() => server.server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS).unref();
		server.close().catch(reportFatalError);
	}
	process.on('SIGINT', stopServer);
	process.on('SIGTERM', stopServer);

	await server.listen({ host: settings.host, port: settings.port });
}

function reportFatalError(error: Error): void {
	console.error(error.message);
	process.exitCode = 1;
}

startServer().catch(reportFatalError);
