import { canUndoMainCurrency } from '@/core/main-currency/undo';
import type { AppCore } from '@/store/app-core';
import { requireLedger } from '@/store/ledger/ledger-state';
import { subscribeToChanges } from '@/store/ledger/subscribe-to-changes';

/** Announces the saved currency change with Undo, and withdraws the offer at the next change. */
export function offerMainCurrencyUndo({ ledger, toasts, getLocalizer }: AppCore): void {
	const { t } = getLocalizer();
	const converted = requireLedger(ledger.getState());

	async function undoChange(): Promise<void> {
		// Checks again behind the write queue, which may hold a change that is not published yet.
		const canUndo = await ledger.readLedger((current) =>
			canUndoMainCurrency(converted, current)
		);
		if (canUndo) await ledger.restoreSafetyCopy();
		else toasts.showToast({ message: t('currency.cannotUndo') });
	}

	toasts.showToast({
		message: t('currency.changed', { currency: converted.head.settings.mainCurrency }),
		onUndo: undoChange,
	});
	const unsubscribeLedger = subscribeToChanges(ledger, (current) => {
		if (!canUndoMainCurrency(converted, current)) toasts.hideToast();
	});
	const unsubscribeToasts = toasts.subscribe(() => {
		unsubscribeLedger();
		unsubscribeToasts();
	});
}
