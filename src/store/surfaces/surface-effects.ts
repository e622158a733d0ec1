/** Keeps the published outlook in step with the saved ledger, the language and the entitlement. */
import type { Ledger } from '@/core/ledger/ledger';
import { buildOutlook } from '@/core/outlook/build-outlook';
import type { Outlook } from '@/core/outlook/outlook';

import type { AppCore, Feature } from '../app-core';
import { reportBackgroundError } from '../background-error';
import { createDeferredTask } from '../deferred-task';
import { getOutlookText } from './outlook-text';

/** Keeps the work out of the Log sheet's closing animation, and merges a burst of changes. */
const PUBLISH_DELAY_MS = 400;

export function createSurfaceEffects(app: AppCore): Feature {
	const { surfaces, lifecycle } = app.services;
	const publishTask = createDeferredTask(lifecycle, PUBLISH_DELAY_MS, publishLedgerState);
	let publishedJson: string | undefined;

	function buildCurrentOutlook(ledger: Ledger): Outlook | undefined {
		const text = getOutlookText(app.getLocalizer(), ledger.head.settings.mainCurrency);
		return buildOutlook(ledger, app.entitlement.getState().entitlement, text);
	}

	/** The system limits how often widgets and complications may be updated. */
	async function publishIfChanged(outlook: Outlook | undefined): Promise<void> {
		const json = JSON.stringify(outlook ?? null);
		if (json === publishedJson) return;
		await (outlook ? surfaces.publishOutlook(outlook) : surfaces.clearOutlook());
		publishedJson = json;
	}

	async function publishLedgerState(): Promise<void> {
		const { status, ledger, savedLedger } = app.ledger.getState();
		if (status === 'empty') return publishIfChanged(undefined);
		// An unsaved ledger can include entries that are still in the inbox, and would count twice.
		if (status !== 'ready' || ledger?.head !== savedLedger?.head) return;
		await publishIfChanged(await app.ledger.readLedger(buildCurrentOutlook));
	}

	/** Surfaces subtract an entry until the next publication, even if saving it changes no figure. */
	async function drainInbox(): Promise<void> {
		publishedJson = undefined;
		await app.ledger.catchUp();
		publishTask.scheduleRun();
	}

	return {
		async start() {
			app.ledger.subscribe(({ status, savedLedger }, previous) => {
				if (
					status !== previous.status ||
					savedLedger?.head !== previous.savedLedger?.head
				) {
					publishTask.scheduleRun();
				}
			});
			app.entitlement.subscribe(publishTask.scheduleRun);
			app.i18n.on('languageChanged', publishTask.scheduleRun);
			surfaces.onInboxEntry(() => void drainInbox().catch(reportBackgroundError));
		},
		refresh: publishTask.runNow,
	};
}
