import { useAction } from '@/hooks/use-action';
import { useApp } from '@/hooks/use-app';
import { getChangeErrorMessage } from '@/i18n/labels';

import { getBackupErrorMessage } from './backup-messages';

/** `useAction` with messages for cloud and document errors, and `fallbackMessage` for any other. */
export function useBackupAction(fallbackMessage?: string): ReturnType<typeof useAction> {
	const { provider } = useApp().services.cloud;
	return useAction(
		(error, localizer) =>
			getBackupErrorMessage(error, provider, localizer) ??
			fallbackMessage ??
			getChangeErrorMessage(error, localizer)
	);
}
