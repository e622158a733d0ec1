import fc from 'fast-check';

import { createIntactResult, createTestDisk, DAMAGE_TYPES } from '../../../test/storage/test-disk';
import { addExpense, ONE_MONTH_LEDGER, TWO_MONTH_LEDGER } from '../../../test/storage/test-ledgers';
import { listStoredFiles } from '../file-names';
import { FLUSH_WINDOW_MS } from '../find-generation';

const stepsArbitrary = fc.array(
	fc.record({
		action: fc.constantFrom('add', 'add', 'add', 'replace', 'restoreSafetyCopy', 'restart'),
		// Opening verifies at most three months by content.
		day: fc.constantFrom('2027-04-01', '2027-05-01', '2027-06-01'),
		delayMs: fc.integer({ min: 0, max: FLUSH_WINDOW_MS }),
	}),
	{ maxLength: 25, size: 'max' }
);

type Step = { action: string; day: string; delayMs: number };

/** Runs `steps` after one flushed commit. Returns every acknowledged ledger with its time. */
async function runSteps(steps: Step[]) {
	const disk = createTestDisk();
	let database = await disk.commitAll(ONE_MONTH_LEDGER);
	let ledger = ONE_MONTH_LEDGER;
	let safetyCopy;
	const history = [{ ledger, epochMs: disk.getNow().getTime() }];
	disk.advanceClock(FLUSH_WINDOW_MS);

	for (const [index, { action, day, delayMs }] of steps.entries()) {
		disk.advanceClock(delayMs);
		const previous = ledger;
		if (action === 'add') {
			ledger = addExpense(previous, `added-${index}`, day);
			await database.commit(previous, ledger);
		} else if (action === 'replace') {
			[ledger, safetyCopy] = [TWO_MONTH_LEDGER, previous];
			await database.replaceLedger(ledger);
		} else if (action === 'restoreSafetyCopy' && safetyCopy) {
			[ledger, safetyCopy] = [safetyCopy, previous];
			await database.restoreSafetyCopy();
		} else {
			database = disk.createDatabase();
			await database.open();
		}
		history.push({ ledger, epochMs: disk.getNow().getTime() });
		await database.removeExpiredFiles();
	}
	return { disk, ledger, history };
}

test('any sequence of changes, restarts and deletions reopens as the last ledger', async () => {
	await fc.assert(
		fc.asyncProperty(stepsArbitrary, async (steps) => {
			const { disk, ledger } = await runSteps(steps);

			expect(await disk.reopen()).toEqual(createIntactResult(ledger));
		})
	);
});

describe('a power cut that keeps every deletion and damages any unflushed files', () => {
	type Damage = (text: string) => string;

	const damagesArbitrary = fc.infiniteStream(
		fc.option(fc.constantFrom<Damage>(...Object.values(DAMAGE_TYPES)), { freq: 2 })
	);

	async function runUntilPowerCut(steps: Step[], damages: Iterator<Damage | null>) {
		const { disk, ledger, history } = await runSteps(steps);
		const isFlushed = ({ epochMs }: { epochMs: number }) =>
			disk.getNow().getTime() - epochMs >= FLUSH_WINDOW_MS;
		for (const file of await listStoredFiles(disk.files)) {
			const applyDamage = isFlushed(file) ? null : damages.next().value;
			if (applyDamage)
				disk.contents.set(file.name, applyDamage(disk.contents.get(file.name)));
		}
		const ledgersSinceFlush = history
			.slice(history.findLastIndex(isFlushed))
			.map((entry) => entry.ledger);
		return { result: await disk.reopen(), lastLedger: ledger, ledgersSinceFlush };
	}

	test('loses no flushed commit', async () => {
		await fc.assert(
			fc.asyncProperty(stepsArbitrary, damagesArbitrary, async (steps, damages) => {
				const { result, ledgersSinceFlush } = await runUntilPowerCut(steps, damages);

				expect(ledgersSinceFlush).toContainEqual(result.ledger);
			})
		);
	});

	test('loses nothing unless it reports a rollback', async () => {
		await fc.assert(
			fc.asyncProperty(stepsArbitrary, damagesArbitrary, async (steps, damages) => {
				const { result, lastLedger } = await runUntilPowerCut(steps, damages);
				fc.pre(result.rolledBackTo === undefined);

				expect(result.ledger).toEqual(lastLedger);
			})
		);
	});
});
