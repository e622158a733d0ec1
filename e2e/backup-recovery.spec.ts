import { SAMPLE_PRESETS } from '../dev/samples/sample-ledger';
import {
	expectFigure,
	getButton,
	loadSample,
	logEntry,
	moveClock,
	openApp,
	setUpBudget,
} from './support/actions';
import {
	connectDrive,
	damageRecords,
	expectBackupStatus,
	readStoredRecords,
} from './support/backup-actions';
import { expect, test } from './support/fixtures';

test.describe('records that cannot be opened', () => {
	test.beforeEach(async ({ page }) => {
		await setUpBudget(page);
		await logEntry(page, '40');
		await connectDrive(page);
		await damageRecords(page, 'Damage all records');
		await expect(page.getByRole('heading', { name: 'Your data is damaged' })).toBeVisible();
	});

	test('come back from the backup', async ({ page }) => {
		await getButton(page, 'Restore from backup').click();
		await page.getByTestId('backup-copy').click();

		await expectFigure(page, '€30.00');
	});

	test('can be erased after a confirmation', async ({ page }) => {
		await getButton(page, 'Erase and start fresh').click();
		await getButton(page, 'Erase').click();

		await expect(page.getByTestId('welcome-start')).toBeVisible();
	});
});

test('a damaged old month is named on Daily and repaired from the backup', async ({ page }) => {
	await openApp(page);
	await loadSample(page, SAMPLE_PRESETS.fewMonths);
	await moveClock(page, '2027-06-02T09:00');
	await connectDrive(page);
	await getButton(page, 'Back').click();
	const [oldestMonth] = (await readStoredRecords(page)).months;
	await damageRecords(page, 'Damage oldest month');
	await logEntry(page, '5');

	await getButton(page, /Entries for January 2027 can’t be read/).click();
	await expectBackupStatus(page, 'Backups paused');
	await getButton(page, 'Repair from backup').click();

	await expectBackupStatus(page, 'Backed up');
	expect((await readStoredRecords(page)).months[0]).toEqual(oldestMonth);
});
