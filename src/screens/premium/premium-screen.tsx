import { useNavigation } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Check from 'lucide-react-native/icons/check';
import Gem from 'lucide-react-native/icons/gem';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Repeat from 'lucide-react-native/icons/repeat';
import Share from 'lucide-react-native/icons/share';
import Tags from 'lucide-react-native/icons/tags';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Band } from '@/components/ui/band';
import { closeScreen } from '@/components/ui/close-screen';
import { Footnote } from '@/components/ui/footnote';
import { Icon, IconDisc } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { FREE_LIMITS, WIDGET_TRIAL_DAYS } from '@/core/premium';
import { useAllowances } from '@/hooks/use-allowances';
import { useApp } from '@/hooks/use-app';
import { PREMIUM_REASONS, type PremiumReason } from '@/hooks/use-premium-gate';
import { useI18n } from '@/i18n/use-i18n';

import { PurchaseFooter } from './purchase-footer';

const FEATURE_ICONS: Record<PremiumReason, LucideIcon> = {
	recurringItems: Repeat,
	categories: Tags,
	history: CalendarDays,
	prices: ChartLine,
	export: Share,
	widgets: LayoutGrid,
};

type PremiumScreenProps = { reason: PremiumReason | undefined };

function PremiumFooter({ reason }: PremiumScreenProps): ReactElement {
	const { t } = useI18n();
	const { purchases } = useApp().services;
	const navigation = useNavigation();

	function returnToCaller(): void {
		// The user may have left this screen while the request was pending.
		if (reason && navigation.isFocused()) closeScreen();
	}

	if (!purchases)
		return <Text className="px-5 py-4 text-center">{t('premium.unavailable')}</Text>;
	return <PurchaseFooter purchases={purchases} onUnlocked={returnToCaller} />;
}

export function PremiumScreen({ reason }: PremiumScreenProps): ReactElement {
	const { t } = useI18n();
	const { isPremium } = useAllowances();
	const features = reason ? [...new Set([reason, ...PREMIUM_REASONS])] : PREMIUM_REASONS;
	const offerText = reason
		? t(`premium.reasons.${reason}`, { ...FREE_LIMITS, trialDays: WIDGET_TRIAL_DAYS })
		: t('premium.pitch');
	return (
		<Screen title={t('premium.title')} footer={!isPremium && <PremiumFooter reason={reason} />}>
			<View className="items-center gap-2 px-5 pb-6 pt-2">
				<Icon icon={isPremium ? BadgeCheck : Gem} tone="accent" size={36} />
				<Text
					variant="title"
					maxFontSizeMultiplier={1.5}
					className="max-w-full text-center"
				>
					{t(isPremium ? 'premium.ownedHeadline' : 'premium.headline')}
				</Text>
				<Text tone="muted" className="max-w-full text-center">
					{isPremium ? t('premium.owned') : offerText}
				</Text>
			</View>
			<Band label={t('premium.included')} />
			{features.map((feature) => (
				<Row
					key={feature}
					leading={<IconDisc icon={FEATURE_ICONS[feature]} />}
					title={t(`premium.features.${feature}.title`)}
					subtitle={t(`premium.features.${feature}.detail`)}
					trailing={isPremium && <Icon icon={Check} tone="accent" />}
				/>
			))}
			{!isPremium && <Footnote>{t('premium.footnote')}</Footnote>}
		</Screen>
	);
}
