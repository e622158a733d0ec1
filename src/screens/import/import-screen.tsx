import { useEffect, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { useApp } from '@/hooks/use-app';
import type { AppCore } from '@/store/app-core';
import { createImportSession, type ImportSession } from '@/store/import/import-session';

import { FileStep } from './file-step';
import { QuestionsStep } from './questions-step';
import { ResultStep } from './result-step';
import { ReviewSteps } from './review-steps';

/** Stops any work in progress. After an import, Undo remains available on the next screen. */
async function endSession(app: AppCore, session: ImportSession): Promise<void> {
	await session.closeFile();
	if (!session.getState().savedBatch) return;
	app.toasts.showToast({
		message: app.getLocalizer().t('import.result.toast'),
		onUndo: session.undoSavedImport,
	});
}

export function ImportScreen(): ReactElement {
	const app = useApp();
	const [session] = useState(() => createImportSession(app));
	const preview = useStore(session, (state) => state.preview);
	const savedBatch = useStore(session, (state) => state.savedBatch);

	useEffect(() => () => void endSession(app, session), [app, session]);

	if (!preview) return <FileStep session={session} />;
	if (savedBatch) return <ResultStep session={session} preview={preview} batch={savedBatch} />;
	if (preview.statement.questions.length > 0)
		return <QuestionsStep session={session} preview={preview} />;
	return <ReviewSteps session={session} preview={preview} />;
}
