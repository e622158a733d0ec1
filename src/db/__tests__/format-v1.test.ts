import { openSampleRecords, SAMPLE_BACKUP_TEXT } from '../../../test/storage/format-v1-sample';
import { listTransactionIds } from '../../../test/storage/test-ledgers';
import { parseDocument } from '../document/parse-document';

test('records of format version 1 open', async () => {
	const { ledger, damagedMonths } = await openSampleRecords();

	expect(damagedMonths).toEqual([]);
	expect(listTransactionIds(ledger)).toHaveLength(13);
});

test('a backup of format version 1 restores the records that it was made from', async () => {
	const { ledger } = await openSampleRecords();

	expect(await parseDocument(SAMPLE_BACKUP_TEXT)).toHaveProperty('ledger', ledger);
});
