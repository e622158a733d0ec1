import { router } from 'expo-router';
import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import type { LucideIcon } from 'lucide-react-native';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Plus from 'lucide-react-native/icons/plus';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Sun from 'lucide-react-native/icons/sun';
import Vault from 'lucide-react-native/icons/vault';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useI18n } from '@/i18n/use-i18n';

/** Tab labels keep their size, as the system's do; iOS shows them enlarged on a long press. */
const LABEL_STYLE = { fontSize: 11, lineHeight: 16 };
const ADD_BUTTON_STYLE = { boxShadow: '0 3px 8px rgba(0, 0, 0, 0.22)' };

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
	const { t } = useI18n();

	function renderTab(routeName: string, label: string, icon: LucideIcon): ReactElement {
		const isSelected = state.routes[state.index]?.name === routeName;
		const tone = isSelected ? 'ink' : 'muted';
		return (
			<Pressable
				// iOS has no tab trait, so VoiceOver would read the tab as plain text.
				role={Platform.OS === 'ios' ? 'button' : 'tab'}
				aria-selected={isSelected}
				accessibilityShowsLargeContentViewer
				accessibilityLargeContentTitle={label}
				onPress={() => navigation.navigate(routeName)}
				className="h-15 flex-1 items-center justify-center gap-1 active:opacity-60"
			>
				<Icon icon={icon} tone={tone} size={24} />
				<Text
					variant={isSelected ? 'captionStrong' : 'caption'}
					tone={tone}
					allowFontScaling={false}
					style={LABEL_STYLE}
				>
					{label}
				</Text>
			</Pressable>
		);
	}

	return (
		<View
			role="navigation"
			className="border-t border-rule bg-ground"
			style={{ paddingBottom: insets.bottom }}
		>
			<View role="tablist" className="flex-row">
				{renderTab('index', t('common.tabs.daily'), Sun)}
				{renderTab('expenses', t('common.tabs.expenses'), ReceiptText)}
				<View className="w-[15%]" />
				{renderTab('vault', t('common.tabs.vault'), Vault)}
				{renderTab('portfolio', t('common.tabs.portfolio'), ChartLine)}
			</View>
			<Pressable
				role="button"
				aria-label={t('common.logExpense')}
				testID="log-open"
				onPress={() => router.navigate('/log')}
				style={ADD_BUTTON_STYLE}
				className="absolute -top-2 h-13 w-13 items-center justify-center self-center rounded-full bg-accent active:opacity-80"
			>
				<Icon icon={Plus} tone="onAccent" size={26} />
			</Pressable>
		</View>
	);
}

export function TabLayout(): ReactElement {
	return (
		<Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
			<Tabs.Screen name="index" />
		</Tabs>
	);
}
