import { changeMainCurrency } from '@/core/main-currency/change-main-currency';
import type { MainCurrencyInput } from '@/core/main-currency/converter';
import { canUndoMainCurrency } from '@/core/main-currency/undo';

import type { AppCore } from './app-core';
import { requireLedger } from './ledger/ledger-state';
import { subscribeToChanges } from './ledger/subscribe-to-changes';

/** Announces the saved currency change with Undo, and withdraws the offer at the next change. */
function offerUndo({ ledger, toasts, getLocalizer }: AppCore): void {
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

/** Converts every record in one write, after a safety copy. On rejection nothing has changed. */
export async function saveMainCurrency(app: AppCore, input: MainCurrencyInput): Promise<void> {
	// An earlier toast's Undo would restore a record in the old currency.
	app.toasts.hideToast();
	await app.ledger.replaceLedger((ledger, context) => changeMainCurrency(ledger, input, context));
	offerUndo(app);
}
