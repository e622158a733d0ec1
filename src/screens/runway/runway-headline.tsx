import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';

import { Figure } from '@/components/ui/figure';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { MIN_LOGGED_DAYS, type Runway } from '@/core/runway/runway';
import { useI18n, type Localizer } from '@/i18n/use-i18n';

function describeRunway(
	runway: Runway,
	{ t, formatDay, formatInteger }: Localizer
): { headline: string; detail: string } {
	if (runway.status === 'ready') {
		const { dayCount, endDay } = runway;
		return {
			headline: t('runway.days', { count: dayCount, days: formatInteger(dayCount) }),
			detail: t('runway.lastsUntil', { date: formatDay(endDay, 'medium') }),
		};
	}
	const detail =
		runway.status === 'notEnoughData'
			? t('runway.missingDays', { count: runway.missingDayCount })
			: t(`runway.hints.${runway.status}`);
	return { headline: t(`runway.status.${runway.status}`), detail };
}

export function RunwayHeadline({ runway }: { runway: Runway }): ReactElement {
	const localizer = useI18n();
	const { t } = localizer;
	const { headline, detail } = describeRunway(runway, localizer);
	useAnnouncement(`${headline}. ${detail}`);

	return (
		<View className="gap-3 px-5 pb-5 pt-2">
			<View accessible aria-live={Platform.select({ web: 'polite' })}>
				{runway.status === 'ready' ? (
					<>
						<Text variant="label" tone="muted">
							{t('runway.label')}
						</Text>
						<Figure testID="runway-figure">{headline}</Figure>
					</>
				) : (
					<Text variant="title" testID="runway-figure" className="pb-1">
						{headline}
					</Text>
				)}
				<Text tone="muted" testID="runway-detail">
					{detail}
				</Text>
			</View>
			{runway.status === 'notEnoughData' && (
				<ProgressBar
					label={t('runway.progress')}
					ratio={1 - runway.missingDayCount / MIN_LOGGED_DAYS}
				/>
			)}
		</View>
	);
}
