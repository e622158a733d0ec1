/**
 * One rate converts every stored main-currency figure: at 1.08, a fund of 70.00 EUR becomes
 * 75.60 USD. An entry made in USD takes its own amount, and typed amounts keep their currencies.
 */
import { getCurrentPeriod } from '../budget/periods';
import { refreshSetupFund } from '../budget/setup';
import { getTodayFigures, type TodayFigures } from '../budget/today';
import { listMonths, type Month } from '../calendar';
import { convertEntry } from '../conversion';
import {
	listStoredMonths,
	requireMonths,
	updateMonth,
	type ChangeContext,
	type Ledger,
} from '../ledger/ledger';
import type { Head } from '../records/head';
import type { MonthRecords } from '../records/month';
import { applyRecurringRates } from '../recurring/postings';
import { RuleError } from '../rule-error';
import { convertHead } from './convert-head';
import { convertMonths } from './convert-months';
import { createConverter, type Converter, type MainCurrencyInput } from './converter';
import { reconcilePeriodTotals, reconcileStatedBalance, reconcileToday } from './reconcile';

/** No sum of records can overflow while the sum of all their magnitudes is a safe integer. */
function assertSumsSafe(head: Head, months: readonly MonthRecords[]): void {
	const amounts = [
		...head.recurringItems.map((item) =>
			item.rateToMain
				? convertEntry(item, item.rateToMain, head.settings.mainCurrency).amount
				: 0
		),
		...head.vault.movements.map(({ amountMain }) => amountMain),
		...months.flatMap(({ transactions, adjustments, walletMovements }) => [
			...transactions.map(({ amountMain }) => amountMain),
			...adjustments.map(({ amountMain }) => Math.abs(amountMain)),
			...walletMovements.map(({ costMain }) => costMain),
		]),
	];
	const total = amounts.reduce((sum, amount) => sum + amount, 0);
	if (!Number.isSafeInteger(total)) throw new RuleError('convertedAmountTooLarge');
}

/** Converts the head and `months`, but not the period totals. */
function convertRecords(
	ledger: Ledger,
	months: readonly Month[],
	converter: Converter,
	context: ChangeContext
): Ledger {
	const planFund = getCurrentPeriod(ledger.head).plan?.fund;
	if (planFund && converter.convertAmount(planFund) === 0)
		throw new RuleError('convertedAmountZero');

	requireMonths(ledger, months);
	let next: Ledger = { ...ledger, head: convertHead(ledger.head, converter) };
	const convertedMonths = convertMonths(ledger, months, converter);
	assertSumsSafe(next.head, [...convertedMonths.values()]);
	for (const [month, records] of convertedMonths) next = updateMonth(next, month, () => records);
	next = reconcileStatedBalance(ledger, next, converter);

	// A posting that waited for a rate needs none once its currency is the main one.
	next = applyRecurringRates(
		reconcileToday(ledger, next, converter),
		(currency) => (currency === converter.currency ? '1' : undefined),
		context
	);
	return refreshSetupFund(next, next);
}

/** Returns a fully loaded ledger, to be saved with the store's `replaceLedger`. */
export function changeMainCurrency(
	ledger: Ledger,
	input: MainCurrencyInput,
	context: ChangeContext
): Ledger {
	const converter = createConverter(ledger.head.settings.mainCurrency, input);
	const converted = convertRecords(ledger, listStoredMonths(ledger.head), converter, context);
	return reconcilePeriodTotals(ledger, converted, converter);
}

/** Returns today's figures as `changeMainCurrency` would leave them, from the months that affect them. */
export function previewMainCurrency(
	ledger: Ledger,
	input: MainCurrencyInput,
	context: ChangeContext
): TodayFigures | undefined {
	const { head } = ledger;
	const periodMonths = listMonths(getCurrentPeriod(head));
	const months = listStoredMonths(head).filter(
		(month) => periodMonths.includes(month) || head.monthSummaries[month]?.spreads
	);
	const converter = createConverter(head.settings.mainCurrency, input);
	return getTodayFigures(convertRecords(ledger, months, converter, context));
}
