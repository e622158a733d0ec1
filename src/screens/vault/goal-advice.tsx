import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Flag from 'lucide-react-native/icons/flag';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import Target from 'lucide-react-native/icons/target';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/notice';
import { LinkRow, Row } from '@/components/ui/row';
import type { Currency } from '@/core/money';
import type { GoalProgress } from '@/core/vault/goal';
import { useI18n } from '@/i18n/use-i18n';

function openGoalSheet(): void {
	router.navigate('/vault-goal');
}

/** The next step for the goal's status, and the projected finish date. */
export function GoalAdvice({
	progress,
	currency,
}: {
	progress: GoalProgress | undefined;
	currency: Currency;
}): ReactElement {
	const { t, formatMoney, formatDay } = useI18n();
	if (!progress)
		return <LinkRow icon={Target} title={t('vault.goal.set')} onPress={openGoalSheet} />;

	const { status, projectedDay } = progress;
	return (
		<>
			{status.type === 'behind' && (
				<Notice
					icon={TrendingUp}
					testID="vault-catch-up"
					message={t('vault.advice.behind', {
						amount: formatMoney(status.catchUpAmount, currency),
					})}
					action={{
						label: t('vault.advice.catchUp'),
						onPress: () => router.navigate('/vault-movement?type=deposit&catchUp=true'),
					}}
				/>
			)}
			{status.type === 'met' && (
				<Notice
					icon={PartyPopper}
					message={t('vault.advice.met')}
					action={{ label: t('vault.advice.setNextGoal'), onPress: openGoalSheet }}
				/>
			)}
			{(status.type === 'noDate' || status.type === 'pastTarget') && (
				<LinkRow
					icon={CalendarClock}
					title={t(`vault.advice.${status.type}`)}
					onPress={openGoalSheet}
				/>
			)}
			{projectedDay && (
				<Row
					icon={Flag}
					testID="vault-projection"
					title={t('vault.advice.projection')}
					value={formatDay(projectedDay, 'medium')}
				/>
			)}
		</>
	);
}
