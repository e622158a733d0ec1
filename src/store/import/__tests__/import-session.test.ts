import { getCurrentBalance } from '@/core/budget/stated-balance';
import type { PickedDocument } from '@/services/documents/document-service';

import {
	createBankFile,
	createPickerStandIn,
	getProposedSelection,
} from '../../../../test/csv/import-csv';
import { createTestServices, launchAppCore } from '../../../../test/test-services';
import { createImportSession } from '../import-session';

const TWO_MONTHS = createBankFile('2027-05-20,-5.00', '2027-06-01,-40.00');

async function startSession(text: string, documentFields: Partial<PickedDocument> = {}) {
	const services = createTestServices({ documents: createPickerStandIn(text, documentFields) });
	const app = await launchAppCore(services);
	return { services, app, session: createImportSession(app) };
}

it('saves an import so that it survives a restart', async () => {
	const { services, session } = await startSession(TWO_MONTHS);
	await session.chooseFile();
	await session.saveImport(getProposedSelection(session));
	const restarted = await launchAppCore(services);
	expect(await restarted.ledger.readLedger(getCurrentBalance)).toBe(2060_00);
});

it('matches against months that are not loaded yet', async () => {
	const { services, session } = await startSession(createBankFile('2025-01-20,-5.00'));
	await session.chooseFile();
	await session.saveImport(getProposedSelection(session));
	const nextSession = createImportSession(await launchAppCore(services));
	await nextSession.chooseFile();
	expect(getProposedSelection(nextSession).entries).toEqual([]);
});

it('saves once when asked twice', async () => {
	const { app, session } = await startSession(TWO_MONTHS);
	await session.chooseFile();
	const selection = getProposedSelection(session);
	await Promise.all([session.saveImport(selection), session.saveImport(selection)]);
	expect(await app.ledger.readLedger(getCurrentBalance)).toBe(2060_00);
});

it('keeps the preview and the ledger when the save fails', async () => {
	const { services, app, session } = await startSession(TWO_MONTHS);
	await session.chooseFile();
	const state = session.getState();
	services.files.writeFile = () => Promise.reject(new Error('ENOSPC'));
	await expect(session.saveImport(getProposedSelection(session))).rejects.toThrow('ENOSPC');
	expect(session.getState()).toBe(state);
	expect(await app.ledger.readLedger(getCurrentBalance)).toBe(2100_00);
});

it('refuses an oversized file without reading it', async () => {
	const readBytes = () => Promise.reject(new Error('The file must not be read'));
	const { session } = await startSession('', { byteCount: 2e9, readBytes });
	await expect(session.chooseFile()).rejects.toMatchObject({ code: 'fileTooLarge' });
});

it('publishes no preview when reading is cancelled', async () => {
	const { session } = await startSession(TWO_MONTHS);
	session.tasks.subscribe(({ percent = 0 }) => {
		if (percent > 20) void session.tasks.cancelTask();
	});
	await session.chooseFile();
	expect(session.getState().preview).toBeUndefined();
});
