import { closeScreen } from '@/components/ui/close-screen';
import type { LedgerChange } from '@/core/ledger/ledger';

import { useApp } from './use-app';

type UndoableChange = { change: LedgerChange; undoChange: LedgerChange; message: string };

/** Returns a function that saves a form's change, closes the form and offers Undo. */
export function useSaveAndClose(): (undoable: UndoableChange) => Promise<void> {
	const { ledger, toasts } = useApp();
	return async ({ change, undoChange, message }) => {
		await ledger.applyChange(change);
		closeScreen();
		toasts.showToast({ message, onUndo: () => ledger.applyChange(undoChange) });
	};
}
