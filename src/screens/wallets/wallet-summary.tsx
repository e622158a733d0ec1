import { router } from 'expo-router';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Band } from '@/components/ui/band';
import { Button } from '@/components/ui/button';
import { ErrorText } from '@/components/ui/error-text';
import { Figure } from '@/components/ui/figure';
import { Notice } from '@/components/ui/notice';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { divideToRate } from '@/core/money';
import type { Head } from '@/core/records/head';
import type { Wallet } from '@/core/records/holdings';
import { walletMovementSchema } from '@/core/records/month';
import { getWalletBalance, getWalletRate } from '@/core/wallets/balance';
import { setWalletArchived } from '@/core/wallets/wallets';
import { useAction } from '@/hooks/use-action';
import { useApp } from '@/hooks/use-app';
import { formatRate } from '@/i18n/rate-format';
import { useI18n } from '@/i18n/use-i18n';

type WalletProps = { head: Head; wallet: Wallet };

function MovementButtons({
	walletId,
	isEmpty,
}: {
	walletId: string;
	isEmpty: boolean;
}): ReactElement {
	const { t } = useI18n();
	return (
		<View className="flex-row flex-wrap gap-3 px-5 pb-4">
			{walletMovementSchema.shape.type.options.map((type) => (
				<Button
					key={type}
					testID={`wallet-${type}`}
					label={t(`wallets.actions.${type}`)}
					variant={type === 'transferIn' ? 'primary' : 'secondary'}
					className={type === 'transferIn' ? 'w-full' : 'min-w-[47%] grow'}
					disabled={type === 'transferOut' && isEmpty}
					onPress={() =>
						router.navigate({
							pathname: '/wallet-movement',
							params: { walletId, type },
						})
					}
				/>
			))}
		</View>
	);
}

function ArchivedNotice({ walletId }: { walletId: string }): ReactElement {
	const { t } = useI18n();
	const { applyChange } = useApp().ledger;
	const { runAction, errorMessage } = useAction();
	return (
		<>
			<Notice
				icon={ArchiveRestore}
				message={t('wallets.archive.notice')}
				action={{
					label: t('wallets.archive.bringBack'),
					onPress: () =>
						runAction(() =>
							applyChange((ledger) => setWalletArchived(ledger, walletId, false))
						),
				}}
			/>
			<ErrorText message={errorMessage} className="px-5 py-2" />
		</>
	);
}

/** An empty wallet and one in the main currency have no rate to show. */
function CostRows({ head, wallet }: WalletProps): ReactElement | null {
	const localizer = useI18n();
	const { t, formatMoney } = localizer;
	const { mainCurrency } = head.settings;
	const { costBasisMain } = getWalletBalance(head, wallet.id);
	const rate = getWalletRate(head, wallet.id);
	if (rate === undefined || wallet.currency === mainCurrency) return null;
	return (
		<View className="border-t border-rule">
			<Row
				testID="wallet-cost"
				title={t('wallets.cost')}
				value={formatMoney(costBasisMain, mainCurrency)}
			/>
			<Row
				testID="wallet-rate"
				title={t('wallets.averageRate')}
				value={formatRate(rate, wallet.currency, mainCurrency, localizer)}
				valueDetail={
					costBasisMain > 0
						? formatRate(
								divideToRate(1, rate),
								mainCurrency,
								wallet.currency,
								localizer
							)
						: undefined
				}
			/>
		</View>
	);
}

/** Everything above the wallet's records. */
export function WalletSummary({ head, wallet }: WalletProps): ReactElement {
	const { t, formatMoney } = useI18n();
	const { balance } = getWalletBalance(head, wallet.id);
	return (
		<>
			<View className="px-5 pb-4 pt-3">
				<Text variant="label" tone="muted">
					{t('wallets.balance')}
				</Text>
				<Figure testID="wallet-balance">{formatMoney(balance, wallet.currency)}</Figure>
			</View>
			{wallet.archived ? (
				<ArchivedNotice walletId={wallet.id} />
			) : (
				<MovementButtons walletId={wallet.id} isEmpty={balance === 0} />
			)}
			<CostRows head={head} wallet={wallet} />
			<Band label={t('vault.movements')} />
		</>
	);
}
