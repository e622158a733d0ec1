import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { deviceLifecycle } from '@/services/lifecycle/device-lifecycle';
import { createHttpMarketService } from '@/services/market/http-market-service';
import type { Services } from '@/services/services';

import { version } from '../package.json';
import { DEV_BACKEND_URL } from './backend/addresses';
import { createBrowserCloudStorage } from './stand-ins/browser-cloud-storage';
import { createBrowserDocumentService } from './stand-ins/browser-document-service';
import { createBrowserFileStorage } from './stand-ins/browser-file-storage';
import { getBrowserLocales } from './stand-ins/browser-locales';
import {
	createBrowserNotificationService,
	type BrowserNotificationService,
} from './stand-ins/browser-notification-service';
import { createBrowserSecureStorage } from './stand-ins/browser-secure-storage';
import { createBrowserSurfaceService } from './stand-ins/browser-surface-service';
import {
	createFillableFileStorage,
	type FillableFileStorage,
} from './stand-ins/fillable-file-storage';
import {
	createLocalPurchaseService,
	type LocalPurchaseService,
} from './stand-ins/local-purchase-service';
import { createOffsetClock, type OffsetClock } from './stand-ins/offset-clock';

/** The app's services, with the controls that the stand-ins add. */
export type DevServices = Services & {
	clock: OffsetClock;
	files: FillableFileStorage;
	notifications: BrowserNotificationService;
	purchases: LocalPurchaseService;
	surfaces: ReturnType<typeof createBrowserSurfaceService>;
};

export function createDevServices(): DevServices {
	const clock = createOffsetClock();
	const secureStorage = createBrowserSecureStorage();
	return {
		appVersion: version,
		clock,
		cloud: createBrowserCloudStorage(secureStorage),
		createId: randomUUID,
		documents: createBrowserDocumentService(),
		files: createFillableFileStorage(createBrowserFileStorage()),
		keyValueStorage: AsyncStorage,
		lifecycle: deviceLifecycle,
		locales: getBrowserLocales(),
		market: createHttpMarketService(DEV_BACKEND_URL),
		notifications: createBrowserNotificationService(clock),
		purchases: createLocalPurchaseService(clock),
		secureStorage,
		surfaces: createBrowserSurfaceService(),
	};
}
