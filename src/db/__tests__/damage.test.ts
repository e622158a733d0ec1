import { EMPTY_MONTH, updateHead, updateMonth } from '@/core/ledger/ledger';

import {
	createIntactResult,
	createTestDisk,
	DAMAGE_TYPES,
	HOUR_MS,
} from '../../../test/storage/test-disk';
import {
	addExpense,
	createTenYearLedger,
	ONE_MONTH_LEDGER,
	RESTORED_LEDGER,
	TWO_MONTH_LEDGER,
} from '../../../test/storage/test-ledgers';

const ROLLBACK_RESULT = {
	...createIntactResult(ONE_MONTH_LEDGER),
	rolledBackTo: '2027-06-01T00:00:00.000Z',
};

const rejectWithIoError = () => Promise.reject(new Error('EIO'));

async function createDiskWithOldMay() {
	const disk = createTestDisk();
	const database = await disk.commitAll(TWO_MONTH_LEDGER);
	const ledger = addExpense(TWO_MONTH_LEDGER, 'june-3');
	disk.advanceClock(HOUR_MS);
	await database.commit(TWO_MONTH_LEDGER, ledger);
	return { disk, database, ledger };
}

async function openAfterRollback() {
	const disk = createTestDisk();
	await disk.commitAll(ONE_MONTH_LEDGER, TWO_MONTH_LEDGER);
	disk.damageNewestFile('head');
	const database = disk.createDatabase();
	await database.open();
	return { disk, database };
}

describe.each(Object.entries(DAMAGE_TYPES))('when a file is %s', (_damageType, applyDamage) => {
	test.each(['head', '2027-06'])(
		'the last commit is rolled back and reported if it is its %s file',
		async (label) => {
			const disk = createTestDisk();
			await disk.commitAll(ONE_MONTH_LEDGER, TWO_MONTH_LEDGER);

			disk.damageNewestFile(label, applyDamage);

			expect(await disk.reopen()).toEqual(ROLLBACK_RESULT);
		}
	);

	test('the status is damaged if it is the only head', async () => {
		const disk = createTestDisk();
		await disk.commitAll(ONE_MONTH_LEDGER);

		disk.damageNewestFile('head', applyDamage);

		expect(await disk.reopen()).toEqual({ status: 'damaged' });
	});

	test('the last commit opens and names the month if it is an old month file', async () => {
		const { disk, ledger } = await createDiskWithOldMay();

		disk.damageNewestFile('2027-05', applyDamage);

		expect(await disk.reopen()).toEqual({
			status: 'ready',
			ledger: { head: ledger.head, months: { '2027-06': ledger.months['2027-06'] } },
			damagedMonths: ['2027-05'],
		});
	});
});

describe('a damaged month', () => {
	test('is named when its file is missing', async () => {
		const { disk } = await createDiskWithOldMay();

		disk.contents.delete(disk.listNames('2027-05')[0]!);

		expect(await disk.reopen()).toMatchObject({ damagedMonths: ['2027-05'] });
	});

	test('is named when no earlier generation exists', async () => {
		const disk = createTestDisk();
		await disk.commitAll(TWO_MONTH_LEDGER);

		disk.damageNewestFile('2027-06');

		expect(await disk.reopen()).toMatchObject({ status: 'ready', damagedMonths: ['2027-06'] });
	});

	test('rolls back the whole replacement that wrote it', async () => {
		const disk = createTestDisk();
		const database = await disk.commitAll(ONE_MONTH_LEDGER);
		await database.replaceLedger(createTenYearLedger());

		disk.damageNewestFile('2019-03');

		expect(await disk.reopen()).toEqual(ROLLBACK_RESULT);
	});

	test('is named when it passed the size check at open', async () => {
		const disk = createTestDisk();
		await disk.commitAll(ONE_MONTH_LEDGER, createTenYearLedger());

		disk.damageNewestFile('2019-03', DAMAGE_TYPES['zero-filled']);

		expect(await disk.reopen()).toMatchObject({ damagedMonths: ['2019-03'] });
	});

	test('makes a reader reject, so that no backup omits it', async () => {
		const { disk, database } = await createDiskWithOldMay();

		disk.damageNewestFile('2027-05');

		await expect(database.getReader().readMonth('2027-05')).rejects.toMatchObject({
			code: 'monthDamaged',
		});
	});

	test('can be replaced by an empty month', async () => {
		const { disk, database, ledger } = await createDiskWithOldMay();
		disk.damageNewestFile('2027-05');
		const emptied = { head: ledger.head, months: { '2027-05': EMPTY_MONTH } };

		await database.commit(
			emptied,
			updateMonth(emptied, '2027-05', () => ({}))
		);

		expect(await disk.reopen()).toMatchObject({ status: 'ready', damagedMonths: [] });
	});
});

test('month files without a head open as damaged, not as empty', async () => {
	const disk = createTestDisk();
	await disk.commitAll(ONE_MONTH_LEDGER);

	disk.contents.delete(disk.listNames('head')[0]!);

	expect(await disk.reopen()).toEqual({ status: 'damaged' });
});

describe('a rollback', () => {
	test('is still reported after a later commit', async () => {
		const { disk, database } = await openAfterRollback();

		await database.commit(
			ONE_MONTH_LEDGER,
			updateHead(ONE_MONTH_LEDGER, { setupState: 'open' })
		);

		expect((await disk.reopen()).rolledBackTo).toBe(ROLLBACK_RESULT.rolledBackTo);
	});

	test('is not reported once it is acknowledged', async () => {
		const { disk, database } = await openAfterRollback();

		await database.acknowledgeRollback();

		expect(await disk.reopen()).toEqual(createIntactResult(ONE_MONTH_LEDGER));
	});
});

describe('a read error', () => {
	test.each(['listFileNames', 'readFile', 'getFileSize'])(
		'in %s opens as unreadable',
		async (method) => {
			const disk = createTestDisk();
			await disk.commitAll(ONE_MONTH_LEDGER, createTenYearLedger());

			const result = await disk.createDatabase({ [method]: rejectWithIoError }).open();

			expect(result).toEqual({ status: 'unreadable' });
		}
	);

	test('does not affect the next open', async () => {
		const disk = createTestDisk();
		await disk.commitAll(ONE_MONTH_LEDGER, TWO_MONTH_LEDGER);
		const readFile = jest.fn(disk.files.readFile).mockImplementationOnce(rejectWithIoError);
		const database = disk.createDatabase({ readFile });
		await database.open();

		expect(await database.open()).toEqual({ status: 'ready', ledger: TWO_MONTH_LEDGER });
	});

	test('rejects loadMonths instead of naming the month as damaged', async () => {
		const { disk } = await createDiskWithOldMay();
		const readFile = jest.fn(disk.files.readFile);
		const database = disk.createDatabase({ readFile });
		await database.open();

		readFile.mockImplementationOnce(rejectWithIoError);

		await expect(database.loadMonths(['2027-05'])).rejects.toThrow('EIO');
	});
});

describe('a newer format version', () => {
	async function createDiskWithNewerHead() {
		const disk = createTestDisk();
		await disk.commitAll(ONE_MONTH_LEDGER, TWO_MONTH_LEDGER);
		disk.damageNewestFile('head', () => '{"formatVersion":2}');
		return disk;
	}

	test('is refused instead of rolled back', async () => {
		const disk = await createDiskWithNewerHead();

		expect(await disk.reopen()).toEqual({ status: 'newerVersion' });
	});

	test('cannot be replaced', async () => {
		const disk = await createDiskWithNewerHead();
		const expectedContents = new Map(disk.contents);

		await expect(disk.createDatabase().replaceLedger(RESTORED_LEDGER)).rejects.toThrow('newer');
		expect(disk.contents).toEqual(expectedContents);
	});
});
