import Divide from 'lucide-react-native/icons/divide';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { useI18n } from '@/i18n/use-i18n';

const OPERATORS = [
	{ name: 'plus', symbol: '+', icon: Plus },
	{ name: 'minus', symbol: '−', icon: Minus },
	{ name: 'times', symbol: '×', icon: X },
	{ name: 'divide', symbol: '÷', icon: Divide },
] as const;

type KeyboardBarProps = {
	submitLabel: string;
	onSubmit: () => void;
	onOperator: (symbol: string) => void;
};

/** The keys that a decimal pad lacks: four operators and Add. */
export function KeyboardBar({ submitLabel, onSubmit, onOperator }: KeyboardBarProps): ReactElement {
	const { t } = useI18n();
	return (
		<View className="flex-row flex-wrap gap-1.5 p-1.5">
			{OPERATORS.map(({ name, symbol, icon }) => (
				<Pressable
					key={name}
					role="button"
					aria-label={t(`log.operators.${name}`)}
					onPress={() => onOperator(symbol)}
					className="min-h-12 w-11 grow items-center justify-center rounded-field bg-chip active:opacity-60"
				>
					<Icon icon={icon} tone="ink" size={18} />
				</Pressable>
			))}
			<Button
				testID="log-add"
				label={submitLabel}
				onPress={onSubmit}
				size="key"
				className="grow-[8]"
			/>
		</View>
	);
}
