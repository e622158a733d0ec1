import { getTodayFigures } from '@/core/budget/today';
import { getMonthRecords } from '@/core/ledger/ledger';
import { projectWeeklySummaries } from '@/core/notifications/weekly-summary';
import { projectDays } from '@/core/outlook/project-days';
import { saveTransaction } from '@/core/transactions/save';

import { createMemoryFileStorage } from '../../../../test/storage/memory-file-storage';
import { createTestServices, launchAppCore } from '../../../../test/test-services';
import { createChangeContext } from '../ledger-store';

let fileContents;
let services;
let app;

function addExpense(amount, fields = {}) {
	return app.ledger.applyChange((ledger, context) =>
		saveTransaction(
			ledger,
			{
				id: context.createId(),
				kind: 'expense',
				amount,
				currency: 'EUR',
				day: context.today,
				note: '',
				...fields,
			},
			context
		)
	);
}

const readFigures = () => app.ledger.readLedger(getTodayFigures);

async function relaunchOn(dateTime) {
	services.setNow(dateTime);
	app = await launchAppCore(services);
}

function failWrites() {
	jest.spyOn(console, 'warn').mockImplementation(() => {});
	return jest.spyOn(services.files, 'writeFile').mockRejectedValue(new Error('ENOSPC'));
}

function truncateMonthFiles(month) {
	for (const [name, text] of fileContents) {
		if (name.includes(month)) fileContents.set(name, text.slice(0, 10));
	}
}

beforeEach(async () => {
	setTimeZone('UTC');
	fileContents = new Map();
	services = createTestServices({ files: createMemoryFileStorage(fileContents) });
	app = await launchAppCore(services);
});

afterEach(() => jest.restoreAllMocks());

test('simultaneous changes are all saved', async () => {
	await Promise.all([addExpense(10_00), addExpense(10_00), addExpense(20_00)]);
	await relaunchOn('2027-06-02T08:00');
	expect((await readFigures()).fund).toBe(71_03);
});

test('a failed save publishes nothing', async () => {
	failWrites();
	await expect(addExpense(40_00)).rejects.toThrow('ENOSPC');
	expect((await readFigures()).spent).toBe(0);
});

test('a change after midnight freezes the new fund first', async () => {
	services.setNow('2027-06-02T00:00:01');
	await addExpense(40_00);
	expect(await readFigures()).toMatchObject({ fund: 72_41, spent: 40_00 });
});

test('a full disk still shows the new day’s figure', async () => {
	failWrites();
	await relaunchOn('2027-06-06T08:00');
	expect((await readFigures()).fund).toBe(84_00);
});

test('days that could not be saved are included in the next save', async () => {
	const writeFile = failWrites();
	await relaunchOn('2027-08-02T08:00');
	writeFile.mockRestore();
	await addExpense(1_00);
	await relaunchOn('2027-08-02T09:00');
	const july = await app.ledger.readLedger((ledger) => getMonthRecords(ledger, '2027-07'));
	expect(july.dayRecords).toHaveLength(31);
});

test('a launch on the same day writes nothing', async () => {
	const writeFile = jest.spyOn(services.files, 'writeFile');
	await relaunchOn('2027-06-01T15:00');
	expect(writeFile).not.toHaveBeenCalled();
});

test('an entry made in São Paulo keeps its date in Lisbon', async () => {
	setTimeZone('America/Sao_Paulo');
	await relaunchOn('2027-08-31T22:30');
	await addExpense(20_00, { id: 'dinner' });
	setTimeZone('Europe/Lisbon');
	await relaunchOn('2027-09-01T14:00');
	const august = await app.ledger.readLedger((ledger) => getMonthRecords(ledger, '2027-08'));
	expect(august.transactions.at(-1)).toMatchObject({
		id: 'dinner',
		day: '2027-08-31',
		time: '22:30',
	});
});

describe('with a year of records', () => {
	beforeEach(async () => {
		await relaunchOn('2028-06-10T08:00');
		await relaunchOn('2028-06-20T08:00');
	});

	test('a launch loads only the running period', async () => {
		await relaunchOn('2028-06-20T09:00');
		expect(Object.keys(app.ledger.getState().ledger.months)).toEqual(['2028-06']);
	});

	test('a damaged old month refuses changes and is named', async () => {
		truncateMonthFiles('2027-09');
		await relaunchOn('2028-06-20T09:00');
		await expect(addExpense(1_00, { day: '2027-09-03' })).rejects.toThrow('monthDamaged');
		expect(app.ledger.getState().ledger.damagedMonths).toEqual(['2027-09']);
	});

	test('a read error leads to recovery, not to an empty app', async () => {
		jest.spyOn(services.files, 'readFile').mockRejectedValue(new Error('EIO'));
		await relaunchOn('2028-06-20T09:00');
		expect(app.ledger.getState().status).toBe('unreadable');
	});
});

describe('with a damaged future month', () => {
	beforeEach(async () => {
		await addExpense(1_00, { day: '2027-07-15' });
		await relaunchOn('2027-06-20T09:00');
		await relaunchOn('2027-06-29T09:00');
		truncateMonthFiles('2027-07');
	});

	test('a launch in that month reports damage, not a read error', async () => {
		await relaunchOn('2027-07-01T09:00');
		expect(app.ledger.getState().status).toBe('damaged');
	});

	test('the projected days end before that month', async () => {
		await relaunchOn('2027-06-29T10:00');
		expect((await app.ledger.readLedger(projectDays)).at(-1).day).toBe('2027-06-30');
	});

	test('no weekly summary is projected into that month', async () => {
		await relaunchOn('2027-06-29T10:00');
		const summaries = await app.ledger.readLedger((ledger) =>
			projectWeeklySummaries(ledger, undefined, createChangeContext(services))
		);
		expect(summaries).toEqual([]);
	});
});
