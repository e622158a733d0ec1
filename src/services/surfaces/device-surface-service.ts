import { Platform } from 'react-native';

import { createAndroidSurfaceService } from './android-surface-service';
import { createIosSurfaceService } from './ios-surface-service';
import type { SurfaceService } from './surface-service';

export function createDeviceSurfaceService(): SurfaceService {
	return Platform.OS === 'ios' ? createIosSurfaceService() : createAndroidSurfaceService();
}
