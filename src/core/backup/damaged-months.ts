/** Recovers from a damaged month file by restoring the month from a backup or discarding it. */
import { getDayInMonth, type Month } from '../calendar';
import {
	EMPTY_MONTH,
	getMonthRecords,
	listStoredMonths,
	requireMonths,
	updateMonth,
	type ChangeContext,
	type Ledger,
} from '../ledger/ledger';
import type { Head } from '../records/head';
import type { MonthRecords } from '../records/month';

/** No backup holds the current version of a damaged month. */
export class RepairUnavailableError extends Error {}

/** Needs every month, because damage is only detected when a month is read. */
export function listDamagedMonths(ledger: Ledger): readonly Month[] {
	requireMonths(ledger, listStoredMonths(ledger.head));
	return ledger.damagedMonths ?? [];
}

function replaceDamagedMonths(ledger: Ledger, getRecords: (month: Month) => MonthRecords): Ledger {
	return listDamagedMonths(ledger).reduce<Ledger>(
		(current, month) =>
			updateMonth(
				{ ...current, months: { ...current.months, [month]: EMPTY_MONTH } },
				month,
				() => getRecords(month)
			),
		{ ...ledger, damagedMonths: [] }
	);
}

/** Rebuilds what later months depend on from the head: spread entries and wallets' net changes. */
function rebuildFromSummary(head: Head, month: Month, context: ChangeContext): MonthRecords {
	const { spreads = [], wallets = {} } = head.monthSummaries[month] ?? {};
	const commonFields = { createdAt: context.timestamp, note: '' };
	return {
		...EMPTY_MONTH,
		transactions: spreads.map((entry) => ({
			...entry,
			...commonFields,
			id: context.createId(),
			amount: entry.amountMain,
			currency: head.settings.mainCurrency,
			rateToMain: '1',
		})),
		walletMovements: Object.entries(wallets)
			.filter(([, { balance }]) => balance !== 0)
			.map(([walletId, { balance, costMain }]) => ({
				...commonFields,
				id: context.createId(),
				day: getDayInMonth(month, 1),
				walletId,
				type: balance > 0 ? 'transferIn' : 'transferOut',
				amount: Math.abs(balance),
				costMain: Math.max(Math.sign(balance) * costMain, 0),
				affectsBudget: false,
			})),
	};
}

export function discardDamagedMonths(ledger: Ledger, context: ChangeContext): Ledger {
	return replaceDamagedMonths(ledger, (month) => rebuildFromSummary(ledger.head, month, context));
}

/**
 * Copies only the damaged months from `backup`, so that later entries stay.
 * Throws if the backup has a different main currency, or a different entry count in such a month.
 */
export function repairDamagedMonths(ledger: Ledger, backup: Ledger): Ledger {
	return replaceDamagedMonths(ledger, (month) => {
		const isCurrent =
			backup.head.settings.mainCurrency === ledger.head.settings.mainCurrency &&
			backup.head.monthSummaries[month]?.transactionCount ===
				ledger.head.monthSummaries[month]?.transactionCount;
		if (!isCurrent)
			throw new RepairUnavailableError(`The backup does not match month ${month}`);
		return getMonthRecords(backup, month);
	});
}
