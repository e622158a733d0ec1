import { SAMPLE_PRESETS } from '../dev/samples/sample-ledger';
import {
	continueOnboarding,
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
	expectBackupStatus,
	readStoredRecords,
	reinstallAndOpenRestore,
	test,
} from './support/backup-actions';
import { expect } from './support/fixtures';

test('check 10: after deleting the app data, a restore from Welcome returns all records', async ({
	page,
	google,
}) => {
	await openApp(page);
	await loadSample(page, SAMPLE_PRESETS.fewMonths);
	await connectDrive(page);
	const [firstCopyName] = (await google.getState()).fileNames;
	await getButton(page, 'Back').click();
	await logEntry(page, '12.34', { note: 'Last entry before the reinstall' });
	await expect.poll(async () => (await google.getState()).fileNames).not.toContain(firstCopyName);
	const records = await readStoredRecords(page);

	await reinstallAndOpenRestore(page);
	await getButton(page, 'Connect Google Drive').click();
	await getButton(page, /^Today, 0?9:\d\d \d+ entries · \d+\skB$/).click();

	await expect(page.getByText('Last entry before the reinstall')).toBeVisible();
	expect(await readStoredRecords(page)).toEqual(records);
});

test('onboarding offers Drive, and the first copy follows by itself', async ({ page, google }) => {
	await openApp(page);
	await page.getByTestId('welcome-start').click();
	await page.getByTestId('setup-income').fill('3000');
	for (const step of ['setup-bills', 'setup-savings', 'setup-figure'])
		await continueOnboarding(page, step);

	await page.getByTestId('backup-connect').click();
	await expect(page.getByText('Google Drive is connected')).toBeVisible();
	await continueOnboarding(page, 'daily-figure');

	await expect.poll(async () => (await google.getState()).fileNames).toHaveLength(1);
});

test('Daily mentions a backup that is not connected, until backups are switched off', async ({
	page,
}) => {
	await setUpBudget(page);

	await getButton(page, 'Backup not connected').click();
	await page.getByRole('switch', { name: 'Automatic backup' }).click();
	await getButton(page, 'Back').click();

	await expect(page.getByTestId('daily-figure')).toBeVisible();
	await expect(page.getByTestId('backup-notice')).toBeHidden();
});

test.describe('a fresh start beside an existing backup', () => {
	test.beforeEach(async ({ page }) => {
		await setUpBudget(page);
		await logEntry(page, '40');
		await connectDrive(page);
		await page.evaluate(() => globalThis.evendayDev.wipeAppData());
		await setUpBudget(page);
		await connectDrive(page);
		await page.getByTestId('backup-conflict').click();
	});

	test('shows both sides, and choosing the backup can be undone', async ({ page }) => {
		await expect(page.getByTestId('conflict-backup')).toContainText('Entries3');
		await expect(page.getByTestId('conflict-phone')).toContainText('Entries2');

		await getButton(page, 'Use the backup').click();
		await expectFigure(page, '€30.00');

		await getButton(page, 'Undo').click();
		await expectFigure(page, '€70.00');
	});

	test('choosing this phone’s data resolves the conflict and keeps the other backup', async ({
		page,
	}) => {
		await getButton(page, 'Use this phone’s data').click();
		await expectBackupStatus(page, 'Backed up');
		await expect(page.getByTestId('backup-conflict')).toBeHidden();

		await getButton(page, 'Restore an older copy').click();
		await getButton(page, /3 entries/).click();
		await getButton(page, 'Use the backup').click();

		await expectFigure(page, '€30.00');
	});
});

test.describe('paused backups', () => {
	test.use({ expectedConsoleOutput: /Failed to load resource/ });

	test.beforeEach(async ({ page }) => {
		await setUpBudget(page);
		await connectDrive(page);
	});

	test('a full Drive reaches Daily after two days, and a retry resumes', async ({
		page,
		google,
	}) => {
		await google.setFault('quotaExceeded');
		await page.getByTestId('backup-use-phone').click();
		await expectBackupStatus(page, 'Backups pausedYour Google Drive is full');
		await getButton(page, 'Back').click();
		await expect(page.getByTestId('backup-notice')).toBeHidden();

		await moveClock(page, '2027-06-03T09:00');
		await getButton(page, /^Backups paused Changes since 1 Jun/).click();
		await google.setFault('none');
		await getButton(page, 'Try again').click();

		await expectBackupStatus(page, 'Backed up');
	});

	test('a revoked sign-in asks to reconnect', async ({ page, google }) => {
		await google.revokeGrants();
		await page.getByTestId('backup-use-phone').click();
		await expectBackupStatus(page, 'no longer has access');

		await getButton(page, 'Connect Google Drive').click();

		await expectBackupStatus(page, 'Backed up');
	});
});

test('deleting all cloud copies asks first and switches backups off', async ({ page, google }) => {
	await setUpBudget(page);
	await connectDrive(page);

	await getButton(page, 'Delete all cloud copies').click();
	await getButton(page, 'Delete').click();

	await expect(page.getByTestId('toast')).toHaveText('Copies deleted');
	await expectBackupStatus(page, 'Backups are off');
	expect((await google.getState()).fileNames).toEqual([]);
});
