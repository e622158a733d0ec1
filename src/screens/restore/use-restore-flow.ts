import { router } from 'expo-router';
import { useState } from 'react';

import type { BackupCopy } from '@/core/backup/backup-copy';
import type { ParsedDocument } from '@/db/document/parse-document';
import { useApp } from '@/hooks/use-app';
import { useI18n } from '@/i18n/use-i18n';

import { useBackupAction } from '../backup/use-backup-action';

export type RestoreFlow = {
	/** A valid document that awaits the user's choice, because the phone has records too. */
	conflictingDocument: ParsedDocument | undefined;
	isRunning: boolean;
	errorMessage: string | undefined;
	selectCopy: (copy: BackupCopy) => void;
	selectFile: () => void;
	confirmRestore: (document: ParsedDocument) => void;
	keepPhoneData: () => void;
	cancelRestore: () => void;
};

/** Validates a copy or file, asks if it conflicts with the phone's records, and restores it. */
export function useRestoreFlow(): RestoreFlow {
	const { t } = useI18n();
	const { backup, ledger, toasts, getLocalizer } = useApp();
	const { runAction, isRunning, errorMessage, clearError } = useBackupAction(
		t('backup.restore.failed')
	);
	const [conflictingDocument, setConflictingDocument] = useState<ParsedDocument>();

	const hasRecords = (): boolean => ledger.getState().status === 'ready';

	async function restoreDocument(document: ParsedDocument): Promise<void> {
		const onUndo = hasRecords() ? backup.restoreSafetyCopy : undefined;
		await backup.restoreDocument(document);
		// The restore may have changed the language since `t` was read.
		toasts.showToast({ message: getLocalizer().t('backup.restore.restored'), onUndo });
		router.dismissTo('/');
	}

	async function offerDocument(document: ParsedDocument | undefined): Promise<void> {
		if (!document) return;
		if (hasRecords()) setConflictingDocument(document);
		else await restoreDocument(document);
	}

	function cancelRestore(): void {
		setConflictingDocument(undefined);
		clearError();
	}

	return {
		conflictingDocument,
		isRunning,
		errorMessage,
		cancelRestore,
		selectCopy: (copy) => runAction(() => backup.readCopy(copy).then(offerDocument)),
		selectFile: () => runAction(() => backup.readPickedFile().then(offerDocument)),
		confirmRestore: (document) => runAction(() => restoreDocument(document)),
		keepPhoneData() {
			cancelRestore();
			toasts.showToast({ message: t('backup.phoneDataKept') });
			void backup.keepPhoneData();
		},
	};
}
