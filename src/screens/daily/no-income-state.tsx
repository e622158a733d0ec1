import { router } from 'expo-router';
import Banknote from 'lucide-react-native/icons/banknote';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { useI18n } from '@/i18n/use-i18n';

export function NoIncomeState(): ReactElement {
	const { t } = useI18n();
	return (
		<View className="border-b border-rule pb-4">
			<EmptyState
				icon={Banknote}
				message={t('daily.noIncome')}
				action={{
					label: t('daily.addIncome'),
					onPress: () =>
						router.navigate({
							pathname: '/recurring-item',
							params: { kind: 'income' },
						}),
				}}
			/>
			<Button
				variant="plain"
				className="-mt-7"
				label={t('daily.stateBalance')}
				onPress={() => router.navigate('/correct-balance')}
			/>
		</View>
	);
}
