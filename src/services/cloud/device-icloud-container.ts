import { requireNativeModule } from 'expo';
import { CloudStorage, CloudStorageProvider, CloudStorageScope } from 'react-native-cloud-storage';

/** Implemented by modules/icloud-metadata/ios/ICloudMetadataModule.swift. */
type ICloudMetadataModule = { listFileNames(): Promise<string[]> };

/**
 * The app's iCloud container, which has no subdirectories. The library lists only the local
 * replica, whereas iOS reports the files of other devices through a metadata query.
 */
export class DeviceICloudContainer extends CloudStorage {
	constructor() {
		super(CloudStorageProvider.ICloud, { scope: CloudStorageScope.AppData });
	}

	override async readdir(path: string): Promise<string[]> {
		// First, because this call opens the container that the query searches.
		const localNames = await super.readdir(path);
		const metadata = requireNativeModule<ICloudMetadataModule>('EvendayICloudMetadata');
		return [...localNames, ...(await metadata.listFileNames())];
	}
}
