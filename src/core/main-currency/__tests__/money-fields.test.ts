/** Fails when a numeric field is added to the records until it is classified and converted. */
import * as z from 'zod';

import {
	addWallet,
	closeJune,
	moveVaultMoney,
	moveWalletMoney,
	setGoal,
} from '../../../../test/holdings';
import { Scenario } from '../../../../test/scenario';
import { correctBalance } from '../../budget/stated-balance';
import { updateHead, updateMonth, type Ledger } from '../../ledger/ledger';
import { decimalSchema, monthSchema } from '../../records/fields';
import { headSchema } from '../../records/head';
import { monthRecordsSchema } from '../../records/month';
import { changeMainCurrency } from '../change-main-currency';

const RATE = 2;

/** Amounts in the main currency, and rates to it. */
const MULTIPLIED_FIELDS = [
	'head.statedBalance.typedAmountMain',
	'head.recurringItems.*.rateToMain',
	'head.recurringItems.*.reserve.amountMain',
	'head.periods.*.plan.fund',
	'head.periods.*.plan.income',
	'head.periods.*.plan.fixed',
	'head.periods.*.plan.adjustments',
	'head.periods.*.reservedMain',
	'head.periods.*.releasedMain',
	'head.periods.*.totals.income',
	'head.periods.*.totals.adjustments',
	'head.periods.*.totals.corrections',
	'head.periods.*.totals.fixed',
	'head.periods.*.totals.savedToVault',
	'head.periods.*.totals.spent',
	'head.periods.*.totals.leftover',
	'head.vault.movements.*.amountMain',
	'head.monthSummaries.*.wallets.*.costMain',
	'head.monthSummaries.*.spreads.*.amountMain',
	'months.*.transactions.*.rateToMain',
	'months.*.transactions.*.amountMain',
	'months.*.dayRecords.*.fund',
	'months.*.dayRecords.*.pool',
	'months.*.adjustments.*.amountMain',
	'months.*.walletMovements.*.costMain',
	'months.*.snapshots.*.*',
];

/** Rates from the main currency. */
const DIVIDED_FIELDS = ['head.vault.movements.*.rate'];

/** Counts, and amounts in a currency of their own. */
const UNCHANGED_FIELDS = [
	'head.settings.payDay',
	'head.recurringItems.*.amount',
	'head.recurringItems.*.dayOfMonth',
	'head.recurringItems.*.reserve.periodCount',
	'head.unratedPostings.*.amount',
	'head.periods.*.totals.underDayCount',
	'head.periods.*.totals.overDayCount',
	'head.periods.*.totals.notLoggedDayCount',
	'head.vault.goal.amount',
	'head.vault.movements.*.amountVault',
	'head.portfolio.assets.*.quantity',
	'head.portfolio.assets.*.manualValue',
	'head.portfolio.assets.*.lastQuote.price',
	'head.monthSummaries.*.transactionCount',
	'head.monthSummaries.*.wallets.*.balance',
	'head.monthSummaries.*.spreads.*.spread.periodCount',
	'months.*.transactions.*.amount',
	'months.*.transactions.*.spread.periodCount',
	'months.*.dayRecords.*.daysLeft',
	'months.*.walletMovements.*.amount',
];

function listNumericFields(schema: z.core.$ZodType, path: string[] = []): string[] {
	if (schema instanceof z.ZodNumber || schema === decimalSchema) return [path.join('.')];
	if (schema instanceof z.ZodOptional) return listNumericFields(schema.unwrap(), path);
	if (schema instanceof z.ZodArray) return listNumericFields(schema.element, [...path, '*']);
	if (schema instanceof z.ZodRecord) return listNumericFields(schema.valueType, [...path, '*']);
	if (schema instanceof z.ZodObject) {
		return Object.entries<z.core.$ZodType>(schema.shape).flatMap(([key, field]) =>
			listNumericFields(field, [...path, key])
		);
	}
	const { type } = z.toJSONSchema(schema);
	if (type === 'string' || type === 'boolean') return [];
	throw new Error(`listNumericFields does not support the schema at ${path.join('.')}`);
}

function listFieldValues(value: unknown, [key, ...rest]: string[]): number[] {
	if (value === undefined) return [];
	if (key === undefined) return [Number(value)];
	const container = value as Record<string, unknown>;
	const children = key === '*' ? Object.values(container) : [container[key]];
	return children.flatMap((child) => listFieldValues(child, rest));
}

/** Returns a ledger with a non-zero value in every numeric field. */
function createPopulatedLedger(): Ledger {
	const scenario = setGoal(addWallet(new Scenario()), 5000_00);
	scenario.saveItem('Insurance', {
		amount: 1200_00,
		schedule: { frequency: 'yearly', dueDay: '2028-05-01' },
	});
	scenario.saveItem('Water', {
		amount: 62_00,
		schedule: { frequency: 'quarterly', dueDay: '2027-07-01' },
	});
	scenario.saveItem('Hosting', { currency: 'CHF' });
	scenario.saveEntry(120_00);
	scenario.saveEntry(218_00, { spread: { periodCount: 2, startsNextPeriod: false } });
	moveVaultMoney(scenario, 100_00);
	moveWalletMoney(scenario, 500_00, { sentMain: 100_00 });
	scenario
		.openOn('2027-06-02')
		.applyChange((ledger, context) => correctBalance(ledger, 1400_00, context));
	const { ledger, head } = closeJune(scenario);

	const asset = {
		id: 'asset',
		type: 'stock',
		name: 'Fund',
		quantity: '10',
		manualValue: 2000_00,
		currency: 'EUR',
		includeInRunway: true,
		lastQuote: { price: '200', currency: 'EUR', asOf: '2027-06-01T10:00:00Z', source: 'Feed' },
	} as const;
	const periods = head.periods.map((period) => ({
		...period,
		plan: { ...period.plan!, adjustments: 50_00 },
	}));
	return updateMonth(
		updateHead(ledger, { periods, portfolio: { ...head.portfolio, assets: [asset] } }),
		'2027-06',
		() => ({
			snapshots: { asset: { '2027-06-01': 2000_00 } },
		})
	);
}

const original = createPopulatedLedger();
const converted = changeMainCurrency(
	original,
	{ currency: 'USD', rate: String(RATE) },
	new Scenario().createContext()
);

test('every numeric field of the records is classified', () => {
	const ledgerSchema = z.object({
		head: headSchema,
		months: z.record(monthSchema, monthRecordsSchema),
	});
	expect(listNumericFields(ledgerSchema).sort()).toEqual(
		[...MULTIPLIED_FIELDS, ...DIVIDED_FIELDS, ...UNCHANGED_FIELDS].sort()
	);
});

test.each([
	...MULTIPLIED_FIELDS.map((field) => [field, RATE] as const),
	...DIVIDED_FIELDS.map((field) => [field, 1 / RATE] as const),
	...UNCHANGED_FIELDS.map((field) => [field, 1] as const),
])('%s is multiplied by %d', (field, factor) => {
	const originalValues = listFieldValues(original, field.split('.'));
	expect(originalValues.filter((value) => value !== 0)).not.toEqual([]);
	expect(listFieldValues(converted, field.split('.'))).toEqual(
		originalValues.map((value) => value * factor)
	);
});
