import { router } from 'expo-router';
import Repeat from 'lucide-react-native/icons/repeat';
import Tags from 'lucide-react-native/icons/tags';
import Wallet from 'lucide-react-native/icons/wallet';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useI18n } from '@/i18n/use-i18n';

const SECTIONS = [
	{ name: 'recurring', icon: Repeat },
	{ name: 'categories', icon: Tags },
	{ name: 'wallets', icon: Wallet },
] as const;

export const SectionLinks = memo(function SectionLinks(): ReactElement {
	const { t } = useI18n();
	return (
		// The negative margin hides the rule after the last link of each line.
		<View className="-mr-px mb-2 flex-row flex-wrap border-t border-rule">
			{SECTIONS.map(({ name, icon }) => (
				<Pressable
					key={name}
					role="button"
					onPress={() => router.navigate(`/${name}`)}
					className="min-w-[33%] grow items-center gap-1 border-b border-r border-rule px-1 py-3 active:bg-band"
				>
					<Icon icon={icon} tone="accent" />
					<Text variant="note">{t(`expenses.links.${name}`)}</Text>
				</Pressable>
			))}
		</View>
	);
});
