import type { Clock } from './clock/clock';
import type { CloudStorage } from './cloud/cloud-storage';
import type { DocumentService } from './documents/document-service';
import type { FileStorage } from './files/file-storage';
import type { KeyValueStorage } from './key-value/key-value-storage';
import type { Lifecycle } from './lifecycle/lifecycle';
import type { DeviceLocale } from './locale/locale';
import type { MarketService } from './market/market-service';
import type { NotificationService } from './notifications/notification-service';
import type { PurchaseService } from './purchases/purchase-service';
import type { SecureStorage } from './secure-storage/secure-storage';
import type { SurfaceService } from './surfaces/surface-service';

/** Everything impure that the app uses. Only an entry point chooses the implementations. */
export type Services = {
	appVersion: string;
	clock: Clock;
	cloud: CloudStorage;
	createId: () => string;
	documents: DocumentService;
	files: FileStorage;
	keyValueStorage: KeyValueStorage;
	lifecycle: Lifecycle;
	/** In the user's order of preference. */
	locales: readonly DeviceLocale[];
	market: MarketService;
	notifications: NotificationService;
	/** Without a service, purchases are unavailable and nothing is granted. */
	purchases: PurchaseService | undefined;
	secureStorage: SecureStorage;
	surfaces: SurfaceService;
};
