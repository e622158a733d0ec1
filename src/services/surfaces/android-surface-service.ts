import AsyncStorage from '@react-native-async-storage/async-storage';
import { requireNativeModule } from 'expo';
import { requestPinWidget } from 'react-native-android-widget';

import { outlookSchema, type Outlook, type OutlookCategory } from '@/core/outlook/outlook';

import type { SurfaceService } from './surface-service';

const OUTLOOK_KEY = 'outlook';
/** Declared in app.config.ts. */
const WIDGET_NAME = 'Today';

/** Implemented by SurfacesModule.kt in modules/surfaces/android. */
type AndroidSurfacesModule = {
	refreshWidgets(): Promise<void>;
	scheduleWidgetRefresh(epochMs: number): Promise<void>;
	setCategoryShortcuts(categories: OutlookCategory[]): Promise<void>;
	requestAddTile(): Promise<boolean>;
};

function getNativeModule(): AndroidSurfacesModule {
	return requireNativeModule<AndroidSurfacesModule>('EvendaySurfaces');
}

async function redrawSurfaces(categories: OutlookCategory[]): Promise<void> {
	await getNativeModule().refreshWidgets();
	await getNativeModule().setCategoryShortcuts(categories);
}

/** Returns `undefined` if no outlook of the current version has been published. */
export async function readPublishedOutlook(): Promise<Outlook | undefined> {
	const json = await AsyncStorage.getItem(OUTLOOK_KEY);
	return json === null ? undefined : outlookSchema.safeParse(JSON.parse(json)).data;
}

export function scheduleWidgetRefresh(date: Date): Promise<void> {
	return getNativeModule().scheduleWidgetRefresh(date.getTime());
}

export function createAndroidSurfaceService(): SurfaceService {
	return {
		platform: 'android',
		async publishOutlook(outlook) {
			await AsyncStorage.setItem(OUTLOOK_KEY, JSON.stringify(outlook));
			await redrawSurfaces(outlook.categories);
		},
		async clearOutlook() {
			await AsyncStorage.removeItem(OUTLOOK_KEY);
			await redrawSurfaces([]);
		},
		requestAdd: (surface) =>
			surface === 'widget'
				? requestPinWidget({ widgetName: WIDGET_NAME })
				: getNativeModule().requestAddTile(),

		// Every Android surface logs through the Log sheet, so the inbox is always empty.
		readInbox: async () => [],
		removeInboxEntries: async () => {},
		onInboxEntry: () => () => {},
	};
}
