import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Plus from 'lucide-react-native/icons/plus';
import WalletIcon from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';

import { Band } from '@/components/ui/band';
import { IconButton } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Footnote } from '@/components/ui/footnote';
import { IconDisc } from '@/components/ui/icon';
import { LinkRow, Row } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { sumAmounts } from '@/core/money';
import type { Head } from '@/core/records/head';
import type { Wallet } from '@/core/records/holdings';
import { getWalletBalance, getWalletRate } from '@/core/wallets/balance';
import { useHead } from '@/hooks/use-ledger';
import { formatRate } from '@/i18n/rate-format';
import { useI18n } from '@/i18n/use-i18n';

function openWallet({ id }: Wallet): void {
	router.navigate({ pathname: '/wallet', params: { id } });
}

function ActiveWalletRow({ head, wallet }: { head: Head; wallet: Wallet }): ReactElement {
	const localizer = useI18n();
	const { mainCurrency } = head.settings;
	const { balance, costBasisMain } = getWalletBalance(head, wallet.id);
	const rate = wallet.currency === mainCurrency ? undefined : getWalletRate(head, wallet.id);
	return (
		<Row
			variant="amount"
			testID="wallet-row"
			leading={<IconDisc icon={WalletIcon} />}
			title={wallet.name}
			subtitle={
				rate ? formatRate(rate, wallet.currency, mainCurrency, localizer) : wallet.currency
			}
			value={localizer.formatMoney(balance, wallet.currency)}
			valueDetail={rate && localizer.formatMoney(costBasisMain, mainCurrency)}
			onPress={() => openWallet(wallet)}
		/>
	);
}

export function WalletsScreen(): ReactElement {
	const { t, formatMoney } = useI18n();
	const head = useHead();
	const activeWallets = head.wallets.filter(({ archived }) => !archived);
	const archivedWallets = head.wallets.filter(({ archived }) => archived);
	const totalCost = sumAmounts(
		activeWallets,
		({ id }) => getWalletBalance(head, id).costBasisMain
	);
	const addAction = { label: t('wallets.add'), onPress: () => router.navigate('/wallet-edit') };

	return (
		<Screen
			title={t('wallets.title')}
			actions={<IconButton icon={Plus} testID="wallet-add" {...addAction} />}
		>
			{activeWallets.length === 0 ? (
				<EmptyState icon={WalletIcon} message={t('wallets.empty')} action={addAction} />
			) : (
				<>
					<Band
						label={t('wallets.totalCost')}
						value={formatMoney(totalCost, head.settings.mainCurrency)}
					/>
					{activeWallets.map((wallet) => (
						<ActiveWalletRow key={wallet.id} head={head} wallet={wallet} />
					))}
					<Footnote>{t('wallets.howToPay', { paidFrom: t('log.paidFrom') })}</Footnote>
				</>
			)}
			{archivedWallets.length > 0 && <Band label={t('wallets.archive.section')} />}
			{archivedWallets.map((wallet) => (
				<LinkRow
					key={wallet.id}
					icon={Archive}
					title={wallet.name}
					value={wallet.currency}
					onPress={() => openWallet(wallet)}
				/>
			))}
		</Screen>
	);
}
