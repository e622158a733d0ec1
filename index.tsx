/** The release entry: the app with the device's own services. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { useEffect, type ReactElement } from 'react';

import { AppRoot } from '@/screens/shell/app-root';
import {
	defineBackgroundRefresh,
	registerBackgroundRefresh,
} from '@/services/background/background-refresh';
import { systemClock } from '@/services/clock/clock';
import { createDeviceCloudStorage } from '@/services/cloud/device-cloud-storage';
import { createDeviceDocumentService } from '@/services/documents/device-document-service';
import { createDeviceFileStorage } from '@/services/files/device-file-storage';
import { deviceLifecycle } from '@/services/lifecycle/device-lifecycle';
import { createHttpMarketService } from '@/services/market/http-market-service';
import { createDeviceNotificationService } from '@/services/notifications/device-notification-service';
import { createDeviceSecureStorage } from '@/services/secure-storage/device-secure-storage';
import { createDeviceSurfaceService } from '@/services/surfaces/device-surface-service';
import { createApp } from '@/store/app';
import { reportBackgroundError } from '@/store/background-error';
import { registerAndroidWidget } from '@/widgets/register-android-widget';

import { version } from './package.json';

const backendUrl = process.env.EXPO_PUBLIC_BACKEND_URL;
const secureStorage = createDeviceSecureStorage();

const app = createApp({
	appVersion: version,
	clock: systemClock,
	cloud: createDeviceCloudStorage({ backendUrl, secureStorage }),
	createId: randomUUID,
	documents: createDeviceDocumentService(),
	files: createDeviceFileStorage('records'),
	keyValueStorage: AsyncStorage,
	lifecycle: deviceLifecycle,
	locales: getLocales(),
	market: createHttpMarketService(backendUrl),
	notifications: createDeviceNotificationService(),
	// A publisher passes its store billing here; see docs/releasing.md.
	purchases: undefined,
	secureStorage,
	surfaces: createDeviceSurfaceService(),
});

defineBackgroundRefresh(app.refreshAll);
registerAndroidWidget(app);

function ReleaseRoot(): ReactElement {
	useEffect(() => {
		registerBackgroundRefresh().catch(reportBackgroundError);
	}, []);
	return <AppRoot app={app} />;
}

registerRootComponent(ReleaseRoot);
