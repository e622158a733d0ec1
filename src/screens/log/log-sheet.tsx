import { useEffect, useState, type ReactElement } from 'react';

import { parseLogLink, type LogLinkParameters } from '@/core/input/log-link';
import { useApp } from '@/hooks/use-app';
import { useHead } from '@/hooks/use-ledger';
import { getCategoryName } from '@/i18n/labels';
import { useI18n } from '@/i18n/use-i18n';
import { refreshRatesInUse } from '@/store/rate-effects';

import { EntrySheet } from './entry-sheet';
import { getNewEntryValues } from './entry-values';

/** A link only fills the form in. Nothing is saved until the user presses Add. */
export function LogSheet({ parameters }: { parameters: LogLinkParameters }): ReactElement {
	const app = useApp();
	const head = useHead();
	const localizer = useI18n();
	const { t } = localizer;
	const [id] = useState(app.services.createId);
	const link = parseLogLink(parameters, head, (category) => getCategoryName(category, t));

	useEffect(() => {
		void refreshRatesInUse(app);
	}, [app]);

	return (
		<EntrySheet
			head={head}
			defaultValues={getNewEntryValues(id, head, link, localizer)}
			initialError={link.refusedParameters.map((name) => t(`log.link.${name}`)).join(' ')}
		/>
	);
}
