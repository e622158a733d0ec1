import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Banknote from 'lucide-react-native/icons/banknote';
import Repeat from 'lucide-react-native/icons/repeat';
import { memo, type ReactElement } from 'react';

import { getCategoryIcon } from '@/constants/category-icons';
import type { Currency } from '@/core/money';
import type { Category } from '@/core/records/budget';
import type { Head } from '@/core/records/head';
import type { Transaction } from '@/core/records/month';
import { getCategoryName } from '@/i18n/labels';
import { useI18n } from '@/i18n/use-i18n';

import { IconDisc } from './ui/icon';
import { Row } from './ui/row';

type RowContentProps = {
	transaction: Transaction;
	icon: LucideIcon;
	categoryName: string | undefined;
	walletName: string | undefined;
	mainCurrency: Currency;
};

function getTransactionIcon(transaction: Transaction, category: Category | undefined): LucideIcon {
	if (transaction.kind === 'income') return Banknote;
	return transaction.recurringId && !category ? Repeat : getCategoryIcon(category?.icon);
}

/** Takes no `head`, so that a change elsewhere in the ledger does not re-render the row. */
const RowContent = memo(function RowContent({
	transaction,
	icon,
	categoryName,
	walletName,
	mainCurrency,
}: RowContentProps): ReactElement {
	const { t, formatMoney, formatTime } = useI18n();
	const { id, day, kind, note, time, spread, currency } = transaction;
	const isIncoming = kind !== 'expense';
	const details = [
		note && categoryName,
		kind === 'refund' && t('common.kinds.refund'),
		transaction.recurringId && t('common.entry.recurring'),
		walletName && t('common.entry.wallet', { name: walletName }),
		spread && t('common.entry.spread', { count: spread.periodCount }),
		transaction.historyOnly && t('common.entry.historyOnly'),
		time && formatTime(time),
	];
	return (
		<Row
			variant="amount"
			testID="transaction-row"
			maxTitleLines={2}
			leading={<IconDisc icon={icon} />}
			title={note || categoryName || t(`common.kinds.${kind}`)}
			subtitle={details.filter(Boolean).join(' · ')}
			value={formatMoney(transaction.amountMain, mainCurrency, { signed: isIncoming })}
			valueTone={isIncoming ? 'accent' : 'ink'}
			valueDetail={
				currency === mainCurrency ? undefined : formatMoney(transaction.amount, currency)
			}
			onPress={() => router.navigate({ pathname: '/entry', params: { id, day } })}
		/>
	);
});

/** A transaction in any list. It opens the entry for editing. */
export function TransactionRow({
	transaction,
	head,
}: {
	transaction: Transaction;
	head: Head;
}): ReactElement {
	const { t } = useI18n();
	const category = head.categories.find(({ id }) => id === transaction.categoryId);
	return (
		<RowContent
			transaction={transaction}
			icon={getTransactionIcon(transaction, category)}
			categoryName={category && getCategoryName(category, t)}
			walletName={head.wallets.find(({ id }) => id === transaction.walletId)?.name}
			mainCurrency={head.settings.mainCurrency}
		/>
	);
}
