import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';

import { Confirmation } from '@/components/ui/confirmation';
import { ErrorText } from '@/components/ui/error-text';
import { Row } from '@/components/ui/row';
import { useAction } from '@/hooks/use-action';
import { useApp } from '@/hooks/use-app';
import { useI18n } from '@/i18n/use-i18n';

export function EraseDataRow(): ReactElement {
	const { t } = useI18n();
	const { ledger, toasts } = useApp();
	const { runAction, errorMessage } = useAction(() => t('settings.erase.failed'));
	const [isConfirming, setIsConfirming] = useState(false);

	async function eraseData(): Promise<void> {
		await ledger.eraseLedger();
		// A visible toast may offer to undo a change to the erased ledger.
		toasts.hideToast();
	}

	if (!isConfirming) {
		return (
			<Row
				icon={Trash}
				tone="over"
				title={t('settings.erase.title')}
				onPress={() => setIsConfirming(true)}
			/>
		);
	}
	return (
		<>
			<Confirmation
				message={t('settings.erase.question')}
				confirm={{
					label: t('settings.erase.confirm'),
					onPress: () => runAction(eraseData),
				}}
				cancel={{ label: t('common.cancel'), onPress: () => setIsConfirming(false) }}
			/>
			<ErrorText message={errorMessage} className="px-5 py-3" />
		</>
	);
}
