import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';

import { useI18n } from '@/i18n/use-i18n';

import { EmptyState } from './ui/empty-state';
import { Sheet } from './ui/sheet';

/** Shows a vault or wallet movement of a closed period, read-only. `children` is its row. */
export function ClosedMovementSheet({
	title,
	children,
}: {
	title: string;
	children: ReactElement;
}): ReactElement {
	const { t } = useI18n();
	return (
		<Sheet title={title}>
			{children}
			<EmptyState icon={Lock} message={t('errors.periodClosed')} />
		</Sheet>
	);
}
