/** Keeps the published outlook in step with the saved ledger, the language and the entitlement. */
import { Mutex } from 'async-mutex';

import type { Ledger } from '@/core/ledger/ledger';
import { buildOutlook } from '@/core/outlook/build-outlook';
import type { Outlook } from '@/core/outlook/outlook';

import type { AppCore, Feature } from '../app-core';
import { reportBackgroundError } from '../background-error';
import { getOutlookText } from './outlook-text';

/** Keeps the work out of the Log sheet's closing animation, and merges a burst of changes. */
const PUBLISH_DELAY_MS = 400;

export function createSurfaceEffects(app: AppCore): Feature {
	const { surfaces, lifecycle } = app.services;
	const mutex = new Mutex();
	let timer: ReturnType<typeof setTimeout> | undefined;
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

	function publishNow(): Promise<void> {
		clearTimeout(timer);
		timer = undefined;
		return mutex.runExclusive(publishLedgerState).catch(reportBackgroundError);
	}

	function schedulePublish(): void {
		// In the background the system may suspend the app before a timer fires.
		if (lifecycle.isForeground())
			timer ??= setTimeout(() => void publishNow(), PUBLISH_DELAY_MS);
		else void publishNow();
	}

	return {
		async start() {
			app.ledger.subscribe(({ status, savedLedger }, previous) => {
				if (
					status !== previous.status ||
					savedLedger?.head !== previous.savedLedger?.head
				) {
					schedulePublish();
				}
			});
			app.entitlement.subscribe(schedulePublish);
			app.i18n.on('languageChanged', schedulePublish);
			lifecycle.onChange((isForeground) => {
				if (!isForeground && timer) void publishNow();
			});
			surfaces.onInboxEntry(() => void app.ledger.catchUp().catch(reportBackgroundError));
		},
		refresh: publishNow,
	};
}
