import { router } from 'expo-router';
import Coins from 'lucide-react-native/icons/coins';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Band } from '@/components/ui/band';
import { Button } from '@/components/ui/button';
import { Figure } from '@/components/ui/figure';
import { LinkRow } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import type { Head } from '@/core/records/head';
import { getGoalProgress } from '@/core/vault/goal';
import { getVaultBalance } from '@/core/vault/movements';
import { isVaultCurrencyFixed } from '@/core/vault/settings';
import { useI18n } from '@/i18n/use-i18n';

import { GoalAdvice } from './goal-advice';
import { GoalSummary } from './goal-summary';
import { GrowthChart } from './growth-chart';

/** Everything above the movements. */
export function VaultSummary({ head }: { head: Head }): ReactElement {
	const { t, formatMoney } = useI18n();
	const { vault, currentDay } = head;
	const balance = getVaultBalance(vault);
	const progress = getGoalProgress(vault, currentDay);
	return (
		<>
			<View className="gap-4 px-5 pb-4 pt-3">
				<View>
					<Text variant="label" tone="muted">
						{t('vault.saved')}
					</Text>
					<Figure testID="vault-balance">{formatMoney(balance, vault.currency)}</Figure>
					{progress && <GoalSummary progress={progress} currency={vault.currency} />}
				</View>
				<GrowthChart vault={vault} today={currentDay} />
				<View className="flex-row flex-wrap gap-3">
					<Button
						testID="vault-deposit"
						label={t('vault.deposit')}
						className="min-w-[47%] grow"
						onPress={() => router.navigate('/vault-movement?type=deposit')}
					/>
					<Button
						testID="vault-withdraw"
						variant="secondary"
						label={t('vault.withdraw')}
						className="min-w-[47%] grow"
						disabled={balance === 0}
						onPress={() => router.navigate('/vault-movement?type=withdraw')}
					/>
				</View>
			</View>
			<View className="border-t border-rule">
				<GoalAdvice progress={progress} currency={vault.currency} />
				{!isVaultCurrencyFixed(vault) && (
					<LinkRow
						icon={Coins}
						title={t('vault.currency')}
						value={vault.currency}
						onPress={() => router.navigate('/vault-goal')}
					/>
				)}
			</View>
			<Band label={t('vault.movements')} />
		</>
	);
}
