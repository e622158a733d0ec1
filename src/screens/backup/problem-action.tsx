import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { useApp } from '@/hooks/use-app';
import { useI18n } from '@/i18n/use-i18n';
import type { PauseReason } from '@/store/backup/backup-state';

import { ConnectButton } from './connect-button';
import { useProviderName } from './use-provider-name';

type ProblemActionProps = { reason: PauseReason; onRetry: () => void };

/** The button that resolves a cloud problem: a sign-in where that helps, otherwise a retry. */
export function ProblemAction({ reason, onRetry }: ProblemActionProps): ReactElement {
	const { t } = useI18n();
	const { account } = useApp().services.cloud;
	const provider = useProviderName();

	if (account && (reason === 'notConnected' || reason === 'signInExpired')) {
		return <ConnectButton label={t('backup.connect', { provider })} onFinished={onRetry} />;
	}
	return <Button label={t('common.retry')} testID="backup-retry" onPress={onRetry} />;
}
