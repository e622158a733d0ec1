import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';

import { Confirmation } from '@/components/ui/confirmation';
import { ErrorText } from '@/components/ui/error-text';
import { LoadingState } from '@/components/ui/query-fallback';
import { Row } from '@/components/ui/row';
import { useApp } from '@/hooks/use-app';
import { useI18n } from '@/i18n/use-i18n';

import { useBackupAction } from './use-backup-action';

type DeleteCopiesRowProps = { title: string; question: string; onDelete: () => Promise<void> };

export function DeleteCopiesRow({ title, question, onDelete }: DeleteCopiesRowProps): ReactElement {
	const { t } = useI18n();
	const { toasts } = useApp();
	const { runAction, isRunning, errorMessage } = useBackupAction();
	const [isConfirming, setIsConfirming] = useState(false);

	async function deleteCopies(): Promise<void> {
		setIsConfirming(false);
		await onDelete();
		toasts.showToast({ message: t('backup.copiesDeleted') });
	}

	if (isRunning) return <LoadingState />;
	if (isConfirming) {
		return (
			<Confirmation
				message={question}
				confirm={{ label: t('common.delete'), onPress: () => runAction(deleteCopies) }}
				cancel={{ label: t('common.cancel'), onPress: () => setIsConfirming(false) }}
			/>
		);
	}
	return (
		<>
			<Row icon={Trash} tone="over" title={title} onPress={() => setIsConfirming(true)} />
			<ErrorText message={errorMessage} className="px-5 py-3" />
		</>
	);
}
