import type { Ledger } from '@/core/ledger/ledger';

import {
	countBytes,
	createFaultyFileStorage,
	createLimitedFileStorage,
	type Fault,
} from '../../../test/storage/faulty-file-storage';
import { createIntactResult, createTestDisk, HOUR_MS } from '../../../test/storage/test-disk';
import {
	addExpense,
	EMPTY_LEDGER,
	ONE_MONTH_LEDGER,
	RESTORED_LEDGER,
	TWO_MONTH_LEDGER,
} from '../../../test/storage/test-ledgers';
import type { LedgerDatabase } from '../ledger-database';

type Operation = {
	name: string;
	before?: Ledger;
	after?: Ledger;
	run(database: LedgerDatabase): Promise<unknown>;
};

const OPERATIONS: Operation[] = [
	{
		name: 'the first commit',
		before: undefined,
		after: TWO_MONTH_LEDGER,
		run: (database) => database.commit(undefined, TWO_MONTH_LEDGER),
	},
	{
		name: 'commit',
		before: ONE_MONTH_LEDGER,
		after: TWO_MONTH_LEDGER,
		run: (database) => database.commit(ONE_MONTH_LEDGER, TWO_MONTH_LEDGER),
	},
	{
		name: 'replaceLedger',
		before: ONE_MONTH_LEDGER,
		after: TWO_MONTH_LEDGER,
		run: (database) => database.replaceLedger(TWO_MONTH_LEDGER),
	},
	{
		name: 'restoreSafetyCopy',
		before: ONE_MONTH_LEDGER,
		after: RESTORED_LEDGER,
		run: (database) => database.restoreSafetyCopy(),
	},
];

const DELETING_OPERATIONS: Operation[] = [
	{
		name: 'eraseAll',
		before: ONE_MONTH_LEDGER,
		after: undefined,
		run: (database) => database.eraseAll(),
	},
	{
		name: 'removeExpiredFiles',
		before: ONE_MONTH_LEDGER,
		after: ONE_MONTH_LEDGER,
		run: (database) => database.removeExpiredFiles(),
	},
];

/** `before` is stored over three expired generations, with `RESTORED_LEDGER` as its safety copy. */
async function runWithFault({ before, run }: Operation, fault: Fault) {
	const disk = createTestDisk();
	if (before) {
		const setupDatabase = await disk.commitAll(EMPTY_LEDGER, TWO_MONTH_LEDGER, RESTORED_LEDGER);
		await setupDatabase.replaceLedger(before);
		disk.advanceClock(HOUR_MS);
	}
	const { files, getOperationCount } = createFaultyFileStorage(disk.files, fault);
	const database = disk.createDatabase(files);
	await database.open();
	const [outcome] = await Promise.allSettled([run(database)]);
	return {
		disk,
		database,
		isAcknowledged: outcome.status === 'fulfilled',
		operationCount: getOperationCount(),
	};
}

async function runWithFaultAtEveryStep(operation: Operation, isCrash: boolean) {
	const { operationCount } = await runWithFault(operation, {
		operationIndex: Infinity,
		effect: 'none',
		isCrash,
	});
	expect(operationCount).toBeGreaterThan(2);
	const runs = [];
	for (let operationIndex = 0; operationIndex < operationCount; operationIndex++) {
		for (const effect of ['none', 'partial', 'complete'] as const) {
			runs.push(await runWithFault(operation, { operationIndex, effect, isCrash }));
		}
	}
	return runs;
}

test.each([...OPERATIONS, ...DELETING_OPERATIONS])(
	'a crash at any step of $name leaves the state before or after it',
	async (operation) => {
		const allowedResults = [operation.before, operation.after].map(createIntactResult);

		for (const { disk } of await runWithFaultAtEveryStep(operation, true)) {
			expect(allowedResults).toContainEqual(await disk.reopen());
		}
	}
);

test.each(OPERATIONS)(
	'after an I/O error at any step, $name is stored only if it was acknowledged',
	async (operation) => {
		for (const { disk, isAcknowledged } of await runWithFaultAtEveryStep(operation, false)) {
			const expectedLedger = isAcknowledged ? operation.after : operation.before;
			expect(await disk.reopen()).toEqual(createIntactResult(expectedLedger));
		}
	}
);

test.each(OPERATIONS)(
	'after an I/O error at any step, $name succeeds on retry',
	async (operation) => {
		const runs = await runWithFaultAtEveryStep(operation, false);

		for (const { disk, database } of runs.filter(({ isAcknowledged }) => !isAcknowledged)) {
			await operation.run(database);
			expect(await disk.reopen()).toEqual(createIntactResult(operation.after));
		}
	}
);

describe('on a full disk', () => {
	async function failCommit(freeBytes: number) {
		const disk = createTestDisk();
		await disk.commitAll(ONE_MONTH_LEDGER);
		const previousContents = new Map(disk.contents);
		const limit = { capacityBytes: countBytes(disk.contents) + freeBytes };
		const database = disk.createDatabase(createLimitedFileStorage(disk.contents, limit));
		await database.open();
		await expect(database.commit(ONE_MONTH_LEDGER, TWO_MONTH_LEDGER)).rejects.toThrow('ENOSPC');
		return { disk, database, limit, previousContents };
	}

	test.each([0, 100, 500, 1000])(
		'a commit with %i free bytes leaves the files as they were',
		async (freeBytes) => {
			const { disk, previousContents } = await failCommit(freeBytes);

			expect(disk.contents).toEqual(previousContents);
		}
	);

	test('a later commit stores nothing of the failed one', async () => {
		const { disk, database, limit } = await failCommit(1000);
		const ledger = addExpense(ONE_MONTH_LEDGER, 'april', '2027-04-01');

		limit.capacityBytes = Infinity;
		await database.commit(ONE_MONTH_LEDGER, ledger);

		expect(await disk.reopen()).toEqual(createIntactResult(ledger));
	});
});
