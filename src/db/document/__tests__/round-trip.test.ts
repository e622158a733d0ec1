import fc from 'fast-check';

import { getLocalTime } from '@/core/calendar';

import { createSampleLedger, SAMPLE_PRESETS } from '../../../../dev/samples/sample-ledger';
import { ledgerArbitrary, MAX_GENERATED_COUNT } from '../../../../test/storage/ledger-arbitrary';
import { DOCUMENT_CONTEXT, serializeLedger } from '../../../../test/storage/test-documents';
import { EMPTY_LEDGER, TWO_MONTH_LEDGER } from '../../../../test/storage/test-ledgers';
import { decodeAmounts, encodeAmounts } from '../fields';
import { parseDocument } from '../parse-document';

const { createdAt, preferences } = DOCUMENT_CONTEXT;

test('export then restore returns the same records', async () => {
	await fc.assert(
		fc.asyncProperty(ledgerArbitrary, async (ledger) => {
			const result = await parseDocument(await serializeLedger(ledger));

			expect(result).toEqual({ ok: true, ledger, preferences, summary: expect.anything() });
		})
	);
});

test('a ledger built by the budget rules restores unchanged', async () => {
	const ledger = createSampleLedger(getLocalTime(new Date(createdAt)), SAMPLE_PRESETS.fewMonths);

	expect(await parseDocument(await serializeLedger(ledger))).toHaveProperty('ledger', ledger);
});

test('no amount is written as a JSON number', async () => {
	await fc.assert(
		fc.asyncProperty(ledgerArbitrary, async (ledger) => {
			const amountKeys: string[] = [];
			JSON.parse(await serializeLedger(ledger), (key, value) => {
				if (typeof value === 'number' && Math.abs(value) > MAX_GENERATED_COUNT)
					amountKeys.push(key);
				return value;
			});

			expect(amountKeys).toEqual([]);
		}),
		{ numRuns: 20 }
	);
});

test('every safe integer of minor units converts to a decimal and back', () => {
	fc.assert(
		fc.property(fc.maxSafeInteger(), fc.constantFrom('EUR', 'JPY'), (amount, currency) => {
			const entity = encodeAmounts({ amount }, ['amount'], currency);

			expect(decodeAmounts(entity, ['amount'], currency)).toEqual({ amount });
		})
	);
});

test('a ledger without dated records restores', async () => {
	expect(await parseDocument(await serializeLedger(EMPTY_LEDGER))).toEqual({
		ok: true,
		ledger: EMPTY_LEDGER,
		preferences,
		summary: { createdAt, entryCount: 0 },
	});
});

test('the summary states the date, the entry count and the range of entries', async () => {
	expect(await parseDocument(await serializeLedger(TWO_MONTH_LEDGER))).toMatchObject({
		summary: { createdAt, entryCount: 3, firstDay: '2027-05-01', lastDay: '2027-06-01' },
	});
});
