import type { ReactElement } from 'react';

import { TransactionRow } from '@/components/transaction-row';
import { Band } from '@/components/ui/band';
import { Footnote } from '@/components/ui/footnote';
import { getCurrentPeriod } from '@/core/budget/periods';
import { listRecords, type Ledger } from '@/core/ledger/ledger';
import type { Head } from '@/core/records/head';
import type { Transaction } from '@/core/records/month';
import { sortLatestFirst } from '@/core/transactions/order';
import { useLedgerQuery } from '@/hooks/use-ledger';
import { useI18n } from '@/i18n/use-i18n';

function listCurrentPostings(ledger: Ledger): Transaction[] {
	const range = {
		firstDay: getCurrentPeriod(ledger.head).firstDay,
		lastDay: ledger.head.currentDay,
	};
	return sortLatestFirst(
		listRecords(ledger, 'transactions', range).filter(({ recurringId }) => recurringId)
	);
}

/** A posting outlives a change to its item, so it is listed where the totals include it. */
export function PostedSection({ head }: { head: Head }): ReactElement | null {
	const { t } = useI18n();
	const postings = useLedgerQuery(listCurrentPostings).data ?? [];
	if (postings.length === 0) return null;
	return (
		<>
			<Band label={t('recurring.posted')} />
			{postings.map((posting) => (
				<TransactionRow key={posting.id} transaction={posting} head={head} />
			))}
			<Footnote>{t('recurring.postedHint')}</Footnote>
		</>
	);
}
