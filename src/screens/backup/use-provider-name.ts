import { useApp } from '@/hooks/use-app';

import { PROVIDER_NAMES } from './backup-messages';

export function useProviderName(): string {
	return PROVIDER_NAMES[useApp().services.cloud.provider];
}
