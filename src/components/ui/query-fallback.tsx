import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { useI18n } from '@/i18n/use-i18n';
import { usePalette } from '@/theme/use-palette';

import { EmptyState } from './empty-state';

export function LoadingState(): ReactElement {
	const { t } = useI18n();
	return (
		<View className="py-9">
			<ActivityIndicator aria-label={t('common.loading')} color={usePalette().accent} />
		</View>
	);
}

/** What a screen shows while a ledger query has no data. */
export function QueryFallback({
	query,
}: {
	query: { hasFailed: boolean; retry: () => void };
}): ReactElement {
	const { t } = useI18n();
	if (!query.hasFailed) return <LoadingState />;
	return (
		<EmptyState
			message={t('errors.readFailed')}
			action={{ label: t('common.retry'), onPress: query.retry }}
		/>
	);
}
