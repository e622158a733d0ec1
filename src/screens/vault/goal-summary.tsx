import CalendarX from 'lucide-react-native/icons/calendar-x';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { Currency } from '@/core/money';
import type { GoalProgress } from '@/core/vault/goal';
import { useI18n, type Localizer } from '@/i18n/use-i18n';

import { MilestoneBar } from './milestone-bar';

const BADGES = {
	onTrack: { icon: Check, tone: 'accent' },
	met: { icon: Check, tone: 'accent' },
	behind: { icon: Clock, tone: 'ink' },
	pastTarget: { icon: CalendarX, tone: 'ink' },
} as const;

type GoalSummaryProps = { progress: GoalProgress; currency: Currency };

function StatusBadge({ type }: { type: keyof typeof BADGES }): ReactElement {
	const { t } = useI18n();
	const { icon, tone } = BADGES[type];
	return (
		<View className="max-w-full flex-row items-center gap-1 rounded-full bg-chip px-2 py-0.5">
			<Icon icon={icon} tone={tone} size={14} />
			<Text variant="note" tone={tone} testID="vault-status" className="shrink">
				{t(`vault.status.${type}`)}
			</Text>
		</View>
	);
}

function getNeedText(
	{ progress, currency }: GoalSummaryProps,
	{ t, formatMoney }: Localizer
): string {
	const { status, shortfall } = progress;
	if ('dailyNeed' in status)
		return t('vault.goal.dailyNeed', { amount: formatMoney(status.dailyNeed, currency) });
	const amount = formatMoney(shortfall, currency);
	return t(status.type === 'pastTarget' ? 'vault.goal.shortfall' : 'vault.goal.toGo', { amount });
}

export function GoalSummary(props: GoalSummaryProps): ReactElement {
	const { progress, currency } = props;
	const { goal, status, milestones } = progress;
	const localizer = useI18n();
	const { t, formatMoney, formatDay } = localizer;
	const amount = formatMoney(goal.amount, currency);
	const nextMilestone = milestones.find(({ isReached }) => !isReached);
	return (
		<>
			<View className="flex-row flex-wrap items-center gap-x-2.5 gap-y-1 pb-4">
				<Text tone="muted" testID="vault-goal" className="shrink">
					{goal.targetDate
						? t('vault.goal.ofAmountBy', {
								amount,
								date: formatDay(goal.targetDate, 'medium'),
							})
						: t('vault.goal.ofAmount', { amount })}
				</Text>
				{status.type !== 'noDate' && <StatusBadge type={status.type} />}
			</View>
			<MilestoneBar progress={progress} />
			{nextMilestone && (
				<View className="flex-row flex-wrap justify-between gap-x-3 pt-1.5">
					<Text variant="note" tone="muted" testID="vault-need" className="shrink">
						{getNeedText(props, localizer)}
					</Text>
					<Text variant="note" tone="muted" className="shrink">
						{t('vault.goal.nextMilestone', {
							amount: formatMoney(nextMilestone.amount, currency, {
								trimZeros: true,
							}),
						})}
					</Text>
				</View>
			)}
		</>
	);
}
