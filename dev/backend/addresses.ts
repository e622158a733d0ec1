declare global {
	/** Browser tests set this before the app loads, because each test runs its own backend. */
	var evendayDevAddresses: { backendUrl: string; standInUrl: string } | undefined;
}

export const LOOPBACK_HOST = '127.0.0.1';

export const DEV_BACKEND_PORT = 8787;
export const DEV_STAND_IN_PORT = 8788;

export const DEV_BACKEND_URL =
	globalThis.evendayDevAddresses?.backendUrl ?? `http://${LOOPBACK_HOST}:${DEV_BACKEND_PORT}`;
export const DEV_STAND_IN_URL =
	globalThis.evendayDevAddresses?.standInUrl ?? `http://${LOOPBACK_HOST}:${DEV_STAND_IN_PORT}`;
