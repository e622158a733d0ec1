import fc from 'fast-check';

import { SAMPLE_BACKUP_TEXT } from '../../../../test/storage/format-v1-sample';
import { validateChanges } from '../../validate-changes';
import { MAX_DOCUMENT_BYTES, parseDocument } from '../parse-document';

const sample = JSON.parse(SAMPLE_BACKUP_TEXT);

/** Returns the sample's text with `value` at `path`, such as `transactions[0].amount`. */
function replaceValue(path: string, value: unknown) {
	const document = JSON.parse(SAMPLE_BACKUP_TEXT);
	const keys = path.match(/\w+/g)!;
	const parent = keys.slice(0, -1).reduce((node, key) => node[key], document);
	parent[keys.at(-1)!] = value;
	return JSON.stringify(document);
}

function listPaths(node: unknown): string[] {
	if (typeof node !== 'object' || node === null) return [];
	return Object.entries(node).flatMap(([key, child]) => [
		key,
		...listPaths(child).map((path) => `${key}.${path}`),
	]);
}

test.each([
	['a byte order mark', `\ufeff${SAMPLE_BACKUP_TEXT}`],
	['CRLF line ends', SAMPLE_BACKUP_TEXT.replaceAll('\n', '\r\n')],
	['CR line ends', SAMPLE_BACKUP_TEXT.replaceAll('\n', '\r')],
	['no whitespace', JSON.stringify(sample)],
	['reordered fields', JSON.stringify(Object.fromEntries(Object.entries(sample).reverse()))],
	['an unknown field', replaceValue('transactions[0].tag', 'x')],
	['a changed derived balance', replaceValue('vault.balance', '999999.00')],
	['a changed entitlement', replaceValue('entitlement', { premium: true, source: 'legacy' })],
])('a document with %s restores as usual', async (_description, text) => {
	expect(await parseDocument(text)).toEqual(await parseDocument(SAMPLE_BACKUP_TEXT));
});

test('a file cannot grant a purchase', async () => {
	const result = await parseDocument(replaceValue('settings.premium', true));

	expect(result.ok).toBe(true);
	expect(JSON.stringify(result)).not.toContain('premium');
});

test.each([
	['no text', 'empty', ''],
	['only whitespace', 'empty', '\ufeff \r\n'],
	['CSV', 'foreign', 'date,amount\n2027-06-01,3.20'],
	['JSON of another app', 'foreign', '{"formatVersion":7,"transactions":[]}'],
	['a JSON array', 'foreign', '[1,2]'],
	['a later format version', 'newerVersion', '{"format":"evenday","formatVersion":2}'],
	['a syntax error', 'malformed', SAMPLE_BACKUP_TEXT.replace(',', ';')],
	['a million nested arrays', 'tooDeep', '['.repeat(1_000_000)],
])('%s is refused as %s', async (_description, refusal, text) => {
	expect(await parseDocument(text)).toEqual({ ok: false, refusal });
});

test('text over the size limit is refused as tooLarge', async () => {
	const text = SAMPLE_BACKUP_TEXT.padEnd(MAX_DOCUMENT_BYTES + 1);

	expect(await parseDocument(text)).toEqual({ ok: false, refusal: 'tooLarge' });
});

test('a document cut at any index is refused as truncated', async () => {
	const lengths = fc.integer({ min: 1, max: SAMPLE_BACKUP_TEXT.lastIndexOf('}') });

	await fc.assert(
		fc.asyncProperty(lengths, async (length) => {
			const result = await parseDocument(SAMPLE_BACKUP_TEXT.slice(0, length));

			expect(result).toEqual({ ok: false, refusal: 'truncated' });
		})
	);
});

test.each<[string, unknown, string]>([
	['transactions', undefined, 'malformed'],
	['periods', [], 'malformed'],
	['settings.mainCurrency', 'euro', 'malformed'],
	['transactions[1].amount', '-1.00', 'malformed'],
	['transactions[1].amount', '1.005', 'malformed'],
	['transactions[1].amount', 12.5, 'malformed'],
	['transactions[1].occurredAt', '2027-02-30T12:00:00', 'malformed'],
	['assets[0].id', '__proto__', 'malformed'],
	['transactions[1].categoryId', 'unknown', 'brokenReference'],
	['transactions[1].walletId', 'unknown', 'brokenReference'],
	['walletMovements[0].walletId', 'unknown', 'brokenReference'],
	['recurring[0].categoryId', 'unknown', 'brokenReference'],
	['unratedPostings[0].categoryId', 'unknown', 'brokenReference'],
	['snapshots[0].assetId', 'unknown', 'brokenReference'],
	['vaultMovements[0].closedPeriodId', '2020-01', 'brokenReference'],
	['budgetState.currentDay', '2020-01-01', 'brokenReference'],
	['transactions[12].id', sample.transactions[0].id, 'duplicateId'],
	['categories[1].id', sample.categories[0].id, 'duplicateId'],
	['adjustments[1].id', sample.adjustments[0].id, 'duplicateId'],
	['walletMovements[1].id', sample.walletMovements[0].id, 'duplicateId'],
	['dayRecords[1].date', sample.dayRecords[0].date, 'duplicateId'],
	['snapshots[1].date', sample.snapshots[0].date, 'duplicateId'],
])('%s set to %j is refused as %s', async (path, value, refusal) => {
	expect(await parseDocument(replaceValue(path, value))).toEqual({ ok: false, refusal, path });
});

test.each([
	['a fraction of a yen', '1600.5'],
	['an unsafe integer', '9999999999999999'],
])('%s is refused instead of rounded', async (_description, amount) => {
	const result = await parseDocument(replaceValue('walletMovements[0].amount', amount));

	expect(result).toEqual({ ok: false, refusal: 'malformed', path: 'walletMovements[0]' });
});

test.each([
	['a gap', '2027-04-29'],
	['an overlap', '2027-05-01'],
])('periods with %s are refused', async (_description, lastDay) => {
	const result = await parseDocument(replaceValue('periods[0].lastDay', lastDay));

	expect(result).toEqual({ ok: false, refusal: 'periodsNotContiguous', path: 'periods[1]' });
});

test('any value at any path gives a refusal or a ledger that can be saved', async () => {
	const paths = fc.constantFrom(...listPaths(sample));
	const values = fc.oneof(
		fc.jsonValue({ maxDepth: 2 }),
		fc.constantFrom(undefined, '0', '0000-01-01', '9999-12-31', 'JPY', 'constructor')
	);

	await fc.assert(
		fc.asyncProperty(paths, values, async (path, value) => {
			const result = await parseDocument(replaceValue(path, value));
			fc.pre(result.ok);

			await expect(validateChanges(undefined, result.ledger)).resolves.toBeUndefined();
		})
	);
});
