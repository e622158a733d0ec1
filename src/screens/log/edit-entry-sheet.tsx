import Lock from 'lucide-react-native/icons/lock';
import { useCallback, useState, type ReactElement } from 'react';

import { EmptyState } from '@/components/ui/empty-state';
import { QueryFallback } from '@/components/ui/query-fallback';
import { Row } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { isDayClosed } from '@/core/budget/periods';
import { isValidDay } from '@/core/calendar';
import type { Head } from '@/core/records/head';
import type { Transaction } from '@/core/records/month';
import { findTransaction, type TransactionKey } from '@/core/transactions/replace';
import { useHead, useLedgerQuery } from '@/hooks/use-ledger';
import { getCategoryName } from '@/i18n/labels';
import { useI18n } from '@/i18n/use-i18n';

import { EntrySheet } from './entry-sheet';
import { getStoredEntryValues } from './entry-values';

function ClosedEntrySheet({
	head,
	transaction,
}: {
	head: Head;
	transaction: Transaction;
}): ReactElement {
	const { t, formatMoney, formatDay } = useI18n();
	const { mainCurrency } = head.settings;
	const { amount, currency, note, spread } = transaction;
	const wallet = head.wallets.find(({ id }) => id === transaction.walletId);
	const category = head.categories.find(({ id }) => id === transaction.categoryId);
	return (
		<Sheet title={t(`common.kinds.${transaction.kind}`)}>
			<Row
				variant="amount"
				title={t('common.amount')}
				value={formatMoney(transaction.amountMain, mainCurrency)}
				valueDetail={currency === mainCurrency ? undefined : formatMoney(amount, currency)}
			/>
			<Row title={t('common.date')} value={formatDay(transaction.day, 'medium')} />
			{category && <Row title={t('common.category')} value={getCategoryName(category, t)} />}
			{wallet && <Row title={t('log.paidFrom')} value={wallet.name} />}
			{spread && (
				<Row
					title={t('log.spread.label')}
					value={t('log.spread.months', { count: spread.periodCount })}
				/>
			)}
			{note !== '' && <Row title={t('common.note')} subtitle={note} />}
			<EmptyState icon={Lock} message={t('errors.periodClosed')} />
		</Sheet>
	);
}

export function EditEntrySheet({ id, day }: TransactionKey): ReactElement {
	const localizer = useI18n();
	const head = useHead();
	const query = useLedgerQuery(
		useCallback(
			(ledger) => (isValidDay(day) && findTransaction(ledger, { id, day })) || null,
			[id, day]
		)
	);
	// The entry as it was on opening: Undo restores it, and the form outlives its deletion.
	const [stored, setStored] = useState(query.data);
	if (!stored && query.data) setStored(query.data);

	if (!stored) {
		return (
			<Sheet title={localizer.t('log.entry')}>
				{query.data === null ? (
					<EmptyState message={localizer.t('errors.recordNotFound')} />
				) : (
					<QueryFallback query={query} />
				)}
			</Sheet>
		);
	}
	if (isDayClosed(head, stored.day)) return <ClosedEntrySheet head={head} transaction={stored} />;
	return (
		<EntrySheet
			head={head}
			stored={stored}
			defaultValues={getStoredEntryValues(stored, localizer)}
		/>
	);
}
