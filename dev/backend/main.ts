import { DEV_BACKEND_PORT, DEV_STAND_IN_PORT } from './addresses';
import { startDevBackend } from './start-dev-backend';

startDevBackend({ backendPort: DEV_BACKEND_PORT, standInPort: DEV_STAND_IN_PORT }).then(
	({ backendUrl, standInUrl }) => {
		console.log(`Backend listening at ${backendUrl}, with stand-in sources at ${standInUrl}`);
	},
	(error: Error) => {
		console.error(`Cannot start the development backend: ${error.message}`);
		process.exit(1);
	}
);
