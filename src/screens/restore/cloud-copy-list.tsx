import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { LoadingState } from '@/components/ui/query-fallback';
import type { BackupCopy } from '@/core/backup/backup-copy';
import { useApp } from '@/hooks/use-app';
import { useI18n } from '@/i18n/use-i18n';

import { getProblemMessage } from '../backup/backup-messages';
import { ConnectButton } from '../backup/connect-button';
import { ProblemAction } from '../backup/problem-action';
import { StatusPanel } from '../backup/status-panel';
import { useCloudCopies } from '../backup/use-cloud-copies';
import { useProviderName } from '../backup/use-provider-name';
import { CopyGroupSection } from './copy-group-section';

export function CloudCopyList({
	onSelect,
}: {
	onSelect: (copy: BackupCopy) => void;
}): ReactElement {
	const localizer = useI18n();
	const { t } = localizer;
	const { cloud } = useApp().services;
	const provider = useProviderName();
	const { listing, reloadCopies } = useCloudCopies();

	if (listing.status === 'loading') return <LoadingState />;
	if (listing.status === 'failed') {
		const needsConnection = listing.code === 'notConnected';
		return (
			<StatusPanel
				icon={needsConnection ? CloudDownload : CloudAlert}
				isHealthy={needsConnection}
				title={provider}
				detail={getProblemMessage(listing.code, cloud.provider, localizer)}
			>
				<ProblemAction reason={listing.code} onRetry={reloadCopies} />
			</StatusPanel>
		);
	}
	if (listing.groups.length === 0) {
		return (
			<StatusPanel
				icon={CloudOff}
				title={t('backup.restore.noCopies')}
				detail={t('backup.restore.noCopiesDetail', { provider })}
			>
				<Button variant="secondary" label={t('common.retry')} onPress={reloadCopies} />
				{cloud.account && (
					<ConnectButton
						variant="plain"
						label={t('backup.restore.otherAccount')}
						onFinished={reloadCopies}
					/>
				)}
			</StatusPanel>
		);
	}
	return (
		<>
			{listing.groups.map((group, index) => (
				<CopyGroupSection
					key={group.backupKey}
					group={group}
					isFirst={index === 0}
					onSelect={onSelect}
					onDeleted={reloadCopies}
				/>
			))}
		</>
	);
}
