/** Text for the cloud's failures and a document's refusals. */
import { RepairUnavailableError } from '@/core/backup/damaged-months';
import { DocumentError } from '@/db/document/document-error';
import { MAX_DOCUMENT_BYTES } from '@/db/document/parse-document';
import type { Localizer } from '@/i18n/use-i18n';
import { CloudError, type CloudProvider } from '@/services/cloud/cloud-storage';
import type { PauseReason } from '@/store/backup/backup-state';

export const PROVIDER_NAMES: Record<CloudProvider, string> = {
	iCloud: 'iCloud',
	googleDrive: 'Google Drive',
};

export function formatByteCount(byteCount: number, { t, formatDecimal }: Localizer): string {
	const kilobytes = Math.ceil(byteCount / 1000);
	if (kilobytes < 1000) return t('backup.size.kilobytes', { value: kilobytes });
	const megabytes = Math.round(kilobytes / 100) / 10;
	return t('backup.size.megabytes', { value: formatDecimal(String(megabytes)) });
}

export function getProblemMessage(
	reason: PauseReason,
	provider: CloudProvider,
	localizer: Localizer
): string {
	const { t } = localizer;
	if (provider === 'iCloud' && reason === 'notConnected') return t('backup.problems.iCloudOff');
	if (provider === 'iCloud' && reason === 'storageFull') return t('backup.problems.phoneFull');
	return t(`backup.problems.${reason}`, {
		provider: PROVIDER_NAMES[provider],
		maxSize: formatByteCount(MAX_DOCUMENT_BYTES, localizer),
	});
}

function getRefusalMessage({ refusal, path }: DocumentError, localizer: Localizer): string {
	const { t } = localizer;
	const cause = t(`backup.refusals.${refusal}`, {
		maxSize: formatByteCount(MAX_DOCUMENT_BYTES, localizer),
	});
	const message = `${cause} ${t('backup.nothingChanged')}`;
	return path ? `${message}\n${t('backup.refusalLocation', { path })}` : message;
}

/** Returns `undefined` for an error that comes from neither the cloud nor a document. */
export function getBackupErrorMessage(
	error: unknown,
	provider: CloudProvider,
	localizer: Localizer
): string | undefined {
	if (error instanceof CloudError) return getProblemMessage(error.code, provider, localizer);
	if (error instanceof DocumentError) return getRefusalMessage(error, localizer);
	if (error instanceof RepairUnavailableError)
		return localizer.t('backup.damage.repairUnavailable');
	return undefined;
}
