import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { EmptyState } from '@/components/ui/empty-state';
import { useI18n } from '@/i18n/use-i18n';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
	const { t } = useI18n();
	return (
		<View className="flex-1 justify-center bg-ground">
			<EmptyState
				message={t('errors.unexpected')}
				action={{ label: t('common.retry'), onPress: () => void retry() }}
			/>
		</View>
	);
}
