import type { AppCore, Feature } from '../app-core';

export function createSurfaceEffects(_app: AppCore): Feature {
	return { async start() {}, async refresh() {} };
}
