/** Random ledgers generated from the record schemas, so that a new field is covered at once. */
import fc from 'fast-check';
import * as z from 'zod';

import {
	addMonths,
	getDayInMonth,
	getMonthOfDay,
	getMonthRange,
	listDays,
	type Month,
} from '@/core/calendar';
import { updateMonth, type Ledger } from '@/core/ledger/ledger';
import * as fields from '@/core/records/fields';
import { headSchema, type Head } from '@/core/records/head';
import { monthRecordsSchema, type MonthRecords } from '@/core/records/month';

/** Every generated integer that is not an amount is at most this. */
export const MAX_GENERATED_COUNT = 31;

const MAX_AMOUNT = 10 ** 11;
const FIRST_MONTH = '2027-05';
const SECOND_MONTH = '2027-06';

function createFieldArbitraries(month: Month) {
	return new Map<z.core.$ZodType, fc.Arbitrary<unknown>>([
		[fields.idSchema, fc.noShrink(fc.noBias(fc.uuid()))],
		[fields.daySchema, fc.constantFrom(...listDays(getMonthRange(month)))],
		[fields.monthSchema, fc.constant(month)],
		[fields.timeSchema, fc.constantFrom('00:00', '08:30', '23:59')],
		[
			fields.timestampSchema,
			fc.constantFrom(`${month}-01T09:15:00Z`, `${month}-28T23:59:59.999Z`),
		],
		[fields.currencySchema, fc.constantFrom('EUR', 'USD', 'JPY', 'VND')],
		[fields.decimalSchema, fc.constantFrom('1', '0.925', '0.0000369959304476507584', '2.5')],
		[fields.minorSchema, fc.integer({ min: 0, max: MAX_AMOUNT })],
		[fields.signedMinorSchema, fc.integer({ min: -MAX_AMOUNT, max: MAX_AMOUNT })],
		[
			fields.noteSchema,
			fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[[{"\\]{0,40}$/)),
		],
	]);
}

/** Every generated day lies in `month`. */
function createSchemaArbitrary<Value>(rootSchema: z.ZodType<Value>, month: Month) {
	const fieldArbitraries = createFieldArbitraries(month);

	function convertSchema(schema: z.core.$ZodType): fc.Arbitrary<unknown> {
		const fieldArbitrary = fieldArbitraries.get(schema);
		if (fieldArbitrary) return fieldArbitrary;
		if (schema instanceof z.ZodOptional)
			return fc.option(convertSchema(schema.unwrap()), { nil: undefined });
		if (schema instanceof z.ZodArray)
			return fc.array(convertSchema(schema.element), { minLength: 1, maxLength: 3 });
		if (schema instanceof z.ZodEnum) return fc.constantFrom(...schema.options);
		if (schema instanceof z.ZodLiteral) return fc.constantFrom(...schema.values);
		if (schema instanceof z.ZodBoolean) return fc.boolean();
		if (schema instanceof z.ZodString)
			return fc.string({ minLength: 1, unit: 'grapheme-composite' });
		if (schema instanceof z.ZodNumber) {
			return fc.nat(MAX_GENERATED_COUNT).filter((value) => schema.safeParse(value).success);
		}
		if (schema instanceof z.ZodRecord) {
			const keys = convertSchema(schema.keyType).map(String);
			return fc.dictionary(keys, convertSchema(schema.valueType), {
				minKeys: 1,
				maxKeys: 3,
				noNullPrototype: true,
			});
		}
		if (schema instanceof z.ZodObject) {
			const entries = Object.entries(schema.shape).map(([key, field]) => [
				key,
				convertSchema(field),
			]);
			return fc.record(Object.fromEntries(entries), { noNullPrototype: true });
		}
		throw new Error(`No arbitrary for schema type ${schema.constructor.name}`);
	}

	return convertSchema(rootSchema).map((value) => rootSchema.parse(value));
}

/** Points the record's random references at records of `head`. */
function linkRecord<Item extends { categoryId?: string; walletId?: string }>(
	item: Item,
	head: Head
): Item {
	return {
		...item,
		categoryId: item.categoryId && head.categories[0]?.id,
		walletId: item.walletId && head.wallets[0]?.id,
	};
}

function linkHead(head: Head): Head {
	return {
		...head,
		categories: head.categories.map((category) =>
			category.name ? category : { ...category, preset: 'other' }
		),
		recurringItems: head.recurringItems.map((item) => linkRecord(item, head)),
		unratedPostings: head.unratedPostings.map((posting) => linkRecord(posting, head)),
		periods: head.periods.map((period, index) => {
			const id = addMonths(FIRST_MONTH, index);
			return { ...period, id, ...getMonthRange(id) };
		}),
		monthSummaries: {},
	};
}

function linkMonth(records: MonthRecords, head: Head): MonthRecords {
	const holdingIds = [head.portfolio.assets[0]?.id, head.wallets[0]?.id, 'vault'];
	return {
		...records,
		dayRecords: records.dayRecords.map((record, index) => ({
			...record,
			day: getDayInMonth(getMonthOfDay(record.day), index + 1),
		})),
		transactions: records.transactions.map((transaction) => linkRecord(transaction, head)),
		walletMovements: records.walletMovements.map((movement) => linkRecord(movement, head)),
		snapshots: Object.fromEntries(
			Object.values(records.snapshots).map((values, index) => [holdingIds[index], values])
		),
	};
}

/** Valid by schema and by reference. The amounts follow no budget rule. */
export const ledgerArbitrary = fc
	.tuple(
		createSchemaArbitrary(headSchema, FIRST_MONTH).map(linkHead),
		createSchemaArbitrary(monthRecordsSchema, FIRST_MONTH),
		createSchemaArbitrary(monthRecordsSchema, SECOND_MONTH)
	)
	.map(([head, firstRecords, secondRecords]): Ledger => {
		const ledger = updateMonth({ head, months: {} }, FIRST_MONTH, () =>
			linkMonth(firstRecords, head)
		);
		return updateMonth(ledger, SECOND_MONTH, () => linkMonth(secondRecords, head));
	});
