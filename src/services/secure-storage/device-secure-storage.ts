import * as SecureStore from 'expo-secure-store';

import type { SecureStorage } from './secure-storage';

export function createDeviceSecureStorage(): SecureStorage {
	// Readable by a backup that finishes after the screen locks. Excluded from device transfer, so
	// that two phones never write under one backup key.
	const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

	return {
		getItem: (key) => SecureStore.getItemAsync(key, options),
		setItem: (key, value) => SecureStore.setItemAsync(key, value, options),
		removeItem: (key) => SecureStore.deleteItemAsync(key, options),
	};
}
