import type { ReactElement } from 'react';

import { useI18n } from '@/i18n/use-i18n';

import { EmptyState } from './ui/empty-state';
import { Sheet } from './ui/sheet';

/** Replaces an edit form when the route's `id` matches no record. */
export function MissingRecordSheet({ title }: { title: string }): ReactElement {
	const { t } = useI18n();
	return (
		<Sheet title={title}>
			<EmptyState message={t('errors.recordNotFound')} />
		</Sheet>
	);
}
