import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { GoalProgress } from '@/core/vault/goal';
import { useI18n } from '@/i18n/use-i18n';

/** A reached milestone is a filled dot and an unreached one a ring. */
export function MilestoneBar({ progress }: { progress: GoalProgress }): ReactElement {
	const { t, formatPercent } = useI18n();
	const { balance, goal, shortfall, milestones } = progress;
	const ratio = shortfall === 0 ? 1 : balance / goal.amount;
	const label = t('vault.goal.milestones', {
		percent: formatPercent(ratio),
		reachedCount: milestones.filter(({ isReached }) => isReached).length,
		totalCount: milestones.length,
	});
	return (
		<View accessible role="img" aria-label={label} className="mr-2 h-4 justify-center">
			<View className="h-1.5 overflow-hidden rounded-full bg-chip">
				<View className="h-full bg-vault" style={{ width: `${ratio * 100}%` }} />
			</View>
			{milestones.map(({ percent, isReached }) => (
				<View
					key={percent}
					className={`absolute -ml-2 h-4 w-4 rounded-full border-2 border-vault ${isReached ? 'bg-vault' : 'bg-ground'}`}
					style={{ left: `${percent}%` }}
				/>
			))}
		</View>
	);
}
