import { router } from 'expo-router';
import ChartLine from 'lucide-react-native/icons/chart-line';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/empty-state';
import { useI18n } from '@/i18n/use-i18n';

export function NoAssetsState({ message }: { message: string }): ReactElement {
	const { t } = useI18n();
	return (
		<EmptyState
			icon={ChartLine}
			message={message}
			action={{
				label: t('portfolio.addFirstAsset'),
				onPress: () => router.navigate('/asset'),
			}}
		/>
	);
}
