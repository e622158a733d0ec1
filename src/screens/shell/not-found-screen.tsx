import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { useI18n } from '@/i18n/use-i18n';

export function NotFoundScreen(): ReactElement {
	const { t } = useI18n();
	return (
		<Screen title={t('common.notFound.title')} variant="root" scrollable={false}>
			<EmptyState
				message={t('common.notFound.message')}
				action={{ label: t('common.notFound.action'), onPress: () => router.replace('/') }}
			/>
		</Screen>
	);
}
