import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Settings from 'lucide-react-native/icons/settings';
import { useCallback, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';

import { TransactionRow } from '@/components/transaction-row';
import { Band } from '@/components/ui/band';
import { IconButton } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryFallback } from '@/components/ui/query-fallback';
import { LinkRow } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { EVENING_START_TIME, explainToday, type Explanation } from '@/core/budget/explanation';
import { getTodayFigures, type TodayFigures } from '@/core/budget/today';
import { listRecords, type Ledger } from '@/core/ledger/ledger';
import type { Head } from '@/core/records/head';
import type { Transaction } from '@/core/records/month';
import { sortLatestFirst } from '@/core/transactions/order';
import { useApp } from '@/hooks/use-app';
import { useHead, useLedgerQuery } from '@/hooks/use-ledger';
import { capitalizeFirst } from '@/i18n/date-format';
import { useI18n } from '@/i18n/use-i18n';

import { RunwayRow } from '../runway/runway-row';
import { DailyFigure } from './daily-figure';
import { DailyNotices } from './daily-notices';
import { getExplanationText } from './explanation-text';
import { NoIncomeState } from './no-income-state';

/** Daily is not virtualised; Expenses lists the rest. */
const MAX_LISTED_ENTRIES = 20;
const TITLE_CHARACTER_WIDTH = 12;
const HEADER_CONTROLS_WIDTH = 122;

type DailyData = {
	today: { figures: TodayFigures; explanation: Explanation } | undefined;
	entries: Transaction[];
};

function getDailyData(ledger: Ledger, isEvening: boolean): DailyData {
	const { currentDay } = ledger.head;
	const figures = getTodayFigures(ledger);
	const transactions = listRecords(ledger, 'transactions', {
		firstDay: currentDay,
		lastDay: currentDay,
	});
	return {
		today: figures && { figures, explanation: explainToday(ledger, figures, isEvening) },
		// A posting is never "spent today".
		entries: sortLatestFirst(transactions.filter(({ recurringId }) => !recurringId)),
	};
}

function DailyContent({ today, entries, head }: DailyData & { head: Head }): ReactElement {
	const localizer = useI18n();
	const { t, formatMoney } = localizer;
	const currency = head.settings.mainCurrency;
	return (
		<>
			{today ? (
				<DailyFigure
					figures={today.figures}
					currency={currency}
					note={getExplanationText(today.explanation, today.figures, currency, localizer)}
				/>
			) : (
				<NoIncomeState />
			)}
			<DailyNotices head={head} />
			{today && (
				<LinkRow
					icon={ChartColumn}
					title={t('breakdown.title')}
					value={t('daily.daysLeft', { count: today.figures.currentDaysLeft })}
					onPress={() => router.navigate('/breakdown')}
				/>
			)}
			<RunwayRow />
			<Band
				label={t('common.today')}
				value={today && formatMoney(today.figures.spent, currency)}
			/>
			{entries.length === 0 && <EmptyState message={t('daily.nothingSpent')} />}
			{entries.slice(0, MAX_LISTED_ENTRIES).map((transaction) => (
				<TransactionRow key={transaction.id} transaction={transaction} head={head} />
			))}
			{entries.length > MAX_LISTED_ENTRIES && (
				<LinkRow
					title={t('daily.allEntries', { count: entries.length })}
					onPress={() => router.navigate('/expenses')}
				/>
			)}
		</>
	);
}

export function DailyScreen(): ReactElement {
	const { t, formatDay } = useI18n();
	const head = useHead();
	const isEvening = useStore(useApp().localTime, ({ time }) => time >= EVENING_START_TIME);
	const query = useLedgerQuery(
		useCallback((ledger) => getDailyData(ledger, isEvening), [isEvening])
	);
	const { width } = useWindowDimensions();
	const longDate = formatDay(head.currentDay, 'long');
	const fitsHeader = longDate.length * TITLE_CHARACTER_WIDTH <= width - HEADER_CONTROLS_WIDTH;
	const date = fitsHeader ? longDate : formatDay(head.currentDay, 'weekdayShort');
	const actions = (
		<>
			<IconButton
				icon={CalendarDays}
				label={t('daily.history')}
				onPress={() => router.navigate('/history')}
			/>
			<IconButton
				icon={Settings}
				label={t('daily.settings')}
				onPress={() => router.navigate('/settings')}
			/>
		</>
	);
	return (
		<Screen variant="tab" title={capitalizeFirst(date)} actions={actions}>
			{query.data ? (
				<DailyContent {...query.data} head={head} />
			) : (
				<QueryFallback query={query} />
			)}
		</Screen>
	);
}
