import { DATA_MODEL_FIELDS } from '../../../../test/storage/data-model-fields';
import { openSampleRecords } from '../../../../test/storage/format-v1-sample';
import {
	createLedgerReader,
	DOCUMENT_CONTEXT,
	serializeLedger,
} from '../../../../test/storage/test-documents';
import { addExpense, createTenYearLedger } from '../../../../test/storage/test-ledgers';
import { serializeDocument } from '../serialize-document';

async function exportSample() {
	const { ledger } = await openSampleRecords();
	return JSON.parse(await serializeLedger(ledger));
}

test.each(Object.entries(DATA_MODEL_FIELDS))(
	'%s has every field of the data model',
	async (key, fieldNames) => {
		const entities = [(await exportSample())[key]].flat();

		expect(entities).not.toHaveLength(0);
		for (const entity of entities) {
			expect(Object.keys(entity)).toEqual(expect.arrayContaining(fieldNames.split(' ')));
		}
	}
);

test('an amount has the decimals of its own currency', async () => {
	const { transactions } = await exportSample();

	expect(transactions).toContainEqual(
		expect.objectContaining({ currency: 'JPY', amount: '8000', amountMain: '50.00' })
	);
});

test('a wallet states its balance and cost basis', async () => {
	const { wallets } = await exportSample();

	expect(wallets).toMatchObject([{ balance: '6400', costBasisMain: '40.00' }]);
});

test('wallet movements are signed and include spending', async () => {
	const { walletMovements } = await exportSample();

	expect(walletMovements).toMatchObject([
		{ type: 'transferIn', sentMain: '100.00', received: '16000' },
		{ type: 'extra', sentMain: null, received: '1600' },
		{ type: 'transferOut', sentMain: null, received: '-3200' },
		{ type: 'spend', sentMain: null, received: '-8000' },
	]);
});

test('the vault states its balance in its own currency', async () => {
	const { vault } = await exportSample();

	expect(vault).toMatchObject({ currency: 'USD', balance: '1485.00' });
});

test('a day states its status from expenses net of refunds', async () => {
	const { dayRecords } = await exportSample();

	expect(dayRecords.at(-1)).toMatchObject({
		fundFrozen: '70.00',
		spent: '80.00',
		status: 'over',
	});
});

test('the running period states its figures to date', async () => {
	const { periods } = await exportSample();

	expect(periods.at(-1)).toMatchObject({
		state: 'open',
		income: '3240.00',
		fixed: '1080.00',
		leftover: '1630.00',
	});
});

describe('after a change to one month', () => {
	async function createChangedLedger() {
		const ledger = createTenYearLedger();
		await serializeLedger(ledger);
		return addExpense(ledger, 'added', '2020-02-01');
	}

	test('only that month and the running period are read', async () => {
		const reader = createLedgerReader(await createChangedLedger());
		const readMonth = jest.fn(reader.readMonth);

		await serializeDocument({ ...reader, readMonth }, DOCUMENT_CONTEXT);

		expect(readMonth.mock.calls).toEqual([['2020-02'], ['2027-06']]);
	});

	test('the text equals that of an uncached copy', async () => {
		const ledger = await createChangedLedger();

		expect(await serializeLedger(ledger)).toBe(await serializeLedger(structuredClone(ledger)));
	});
});
