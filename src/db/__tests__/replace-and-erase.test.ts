import { createIntactResult, createTestDisk } from '../../../test/storage/test-disk';
import {
	ONE_MONTH_LEDGER,
	RESTORED_LEDGER,
	TWO_MONTH_LEDGER,
} from '../../../test/storage/test-ledgers';

async function createReplacedDatabase() {
	const disk = createTestDisk();
	const database = await disk.commitAll(TWO_MONTH_LEDGER);
	await database.replaceLedger(RESTORED_LEDGER);
	return { disk, database };
}

describe('replaceLedger', () => {
	test('keeps no month of the previous ledger', async () => {
		const { disk } = await createReplacedDatabase();

		expect(await disk.reopen()).toEqual(createIntactResult(RESTORED_LEDGER));
	});

	test('rejects a ledger that is not fully loaded', async () => {
		const database = await createTestDisk().commitAll(ONE_MONTH_LEDGER);

		await expect(database.replaceLedger({ ...ONE_MONTH_LEDGER, months: {} })).rejects.toThrow(
			'2027-06'
		);
	});

	test('creates no safety copy in an empty directory', async () => {
		const database = createTestDisk().createDatabase();

		await database.replaceLedger(RESTORED_LEDGER);

		expect(await database.getSafetyCopy()).toBeUndefined();
	});

	test('replaces records that cannot be opened', async () => {
		const disk = createTestDisk();
		await disk.commitAll(ONE_MONTH_LEDGER);
		disk.damageNewestFile('head');

		await disk.createDatabase().replaceLedger(RESTORED_LEDGER);

		expect(await disk.reopen()).toEqual(createIntactResult(RESTORED_LEDGER));
	});
});

describe('the safety copy', () => {
	test('survives a restart', async () => {
		const { disk } = await createReplacedDatabase();
		const reopened = disk.createDatabase();

		await reopened.open();

		expect(await reopened.getSafetyCopy()).toEqual({ createdAt: disk.getNow().toISOString() });
	});

	test('restores the replaced ledger', async () => {
		const { disk, database } = await createReplacedDatabase();

		const { head } = await database.restoreSafetyCopy();

		expect(head).toEqual(TWO_MONTH_LEDGER.head);
		expect(await disk.reopen()).toEqual(createIntactResult(TWO_MONTH_LEDGER));
	});

	test('restored twice returns to the replacement', async () => {
		const { disk, database } = await createReplacedDatabase();

		await database.restoreSafetyCopy();
		await database.restoreSafetyCopy();

		expect(await disk.reopen()).toEqual(createIntactResult(RESTORED_LEDGER));
	});

	test('keeps the intact months of a ledger that had a damaged month', async () => {
		const disk = createTestDisk();
		const database = await disk.commitAll(TWO_MONTH_LEDGER);
		disk.damageNewestFile('2027-05');
		await database.replaceLedger(RESTORED_LEDGER);

		await database.restoreSafetyCopy();

		expect(await database.loadMonths(['2027-05', '2027-06'])).toEqual({
			months: { '2027-06': TWO_MONTH_LEDGER.months['2027-06'] },
			damagedMonths: ['2027-05'],
		});
	});
});

describe('eraseAll', () => {
	test('leaves only an empty tombstone', async () => {
		const { disk, database } = await createReplacedDatabase();

		await database.eraseAll();

		expect([...disk.contents]).toEqual([[expect.stringContaining('tombstone'), '']]);
	});

	test('allows a first commit over records that could not be opened', async () => {
		const disk = createTestDisk();
		await disk.commitAll(TWO_MONTH_LEDGER);
		disk.damageNewestFile('head');
		const database = disk.createDatabase();

		await database.eraseAll();
		await database.commit(undefined, ONE_MONTH_LEDGER);

		expect(await disk.reopen()).toEqual(createIntactResult(ONE_MONTH_LEDGER));
	});
});
