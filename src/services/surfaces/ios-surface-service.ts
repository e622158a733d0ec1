import { requireNativeModule, type NativeModule } from 'expo';

import type { InboxFile, SurfaceService } from './surface-service';

/** Implemented by modules/surfaces/ios/SurfacesModule.swift. */
declare class IosSurfacesModule extends NativeModule<{ onInboxEntry: () => void }> {
	publishOutlook(json: string): Promise<void>;
	clearOutlook(): Promise<void>;
	readInbox(): Promise<InboxFile[]>;
	removeInboxEntries(ids: string[]): Promise<void>;
}

export function createIosSurfaceService(): SurfaceService {
	const nativeModule = requireNativeModule<IosSurfacesModule>('EvendaySurfaces');
	return {
		platform: 'ios',
		publishOutlook: (outlook) => nativeModule.publishOutlook(JSON.stringify(outlook)),
		clearOutlook: () => nativeModule.clearOutlook(),
		readInbox: () => nativeModule.readInbox(),
		removeInboxEntries: (ids) => nativeModule.removeInboxEntries(ids),
		onInboxEntry(listener) {
			const subscription = nativeModule.addListener('onInboxEntry', listener);
			return () => subscription.remove();
		},
	};
}
