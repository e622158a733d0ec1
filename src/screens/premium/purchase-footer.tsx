import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { ErrorText } from '@/components/ui/error-text';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { useAction } from '@/hooks/use-action';
import { useApp } from '@/hooks/use-app';
import { useI18n } from '@/i18n/use-i18n';
import type { PurchaseService } from '@/services/purchases/purchase-service';

import { purchasePremium, restorePremium, type PurchaseOutcome } from './purchase-flow';

type PurchaseFooterProps = { purchases: PurchaseService; onUnlocked: () => void };

export function PurchaseFooter({ purchases, onUnlocked }: PurchaseFooterProps): ReactElement {
	const { t } = useI18n();
	const { entitlement } = useApp();
	const { runAction, isRunning, errorMessage } = useAction(() => t('premium.storeFailed'));
	const [lastOutcome, setLastOutcome] = useState<Exclude<PurchaseOutcome, 'unlocked'>>();
	const status = isRunning ? 'waiting' : lastOutcome;
	const statusText = status && t(`premium.status.${status}`);
	useAnnouncement(statusText);

	function sendRequest(request: typeof purchasePremium): void {
		runAction(async () => {
			setLastOutcome(undefined);
			const outcome = await request(purchases, entitlement);
			if (outcome === 'unlocked') onUnlocked();
			else setLastOutcome(outcome);
		});
	}

	return (
		<View className="gap-1 px-5 pb-1 pt-3">
			<ErrorText message={errorMessage} className="pb-1.5 text-center" />
			{statusText && (
				<Text variant="note" role="status" className="pb-1.5 text-center">
					{statusText}
				</Text>
			)}
			<Button
				testID="premium-purchase"
				label={t('premium.purchase')}
				disabled={isRunning}
				onPress={() => sendRequest(purchasePremium)}
			/>
			<Button
				variant="plain"
				size="key"
				label={t('premium.restore')}
				disabled={isRunning}
				onPress={() => sendRequest(restorePremium)}
			/>
		</View>
	);
}
