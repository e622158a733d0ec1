import { randomUUID } from 'node:crypto';

import type { Ledger } from '@/core/ledger/ledger';
import { buildOutlook } from '@/core/outlook/build-outlook';
import type { InboxEntry } from '@/core/outlook/inbox-entry';
import type { Entitlement } from '@/core/premium';
import { createI18n } from '@/i18n/create-i18n';
import { getFormatter } from '@/i18n/formatter';
import { getOutlookText } from '@/store/surfaces/outlook-text';

export const PURCHASE: Entitlement = {
	premium: true,
	source: 'purchase',
	checkedAt: '2027-06-01T09:00:00Z',
};

export function buildTestOutlook(
	ledger: Ledger,
	{ entitlement, locale = 'en-IE' }: { entitlement?: Entitlement; locale?: string } = {}
) {
	const localizer = { t: createI18n(locale).t, locale, ...getFormatter(locale) };
	return buildOutlook(
		ledger,
		entitlement,
		getOutlookText(localizer, ledger.head.settings.mainCurrency)
	)!;
}

/** 40.00 EUR, logged at 23:58 on 1 June unless `fields` says otherwise. */
export function createInboxEntry(fields: Partial<InboxEntry> = {}): InboxEntry {
	const day = fields.day ?? '2027-06-01';
	return {
		id: randomUUID(),
		day,
		time: '23:58',
		createdAt: `${day}T23:58:00Z`,
		amount: 40_00,
		currency: 'EUR',
		categoryId: 'unknown',
		...fields,
	};
}
