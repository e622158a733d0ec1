import type { LucideIcon } from 'lucide-react-native';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '../ui/icon';
import { Row } from '../ui/row';

export type Option<Value> = {
	value: Value;
	label: string;
	description?: string;
	icon?: LucideIcon;
};

export type ChoiceProps<Value> = {
	/** The group's accessible name. */
	label: string;
	options: readonly Option<Value>[];
	value: Value | undefined;
	onChange: (value: Value) => void;
};

/** One choice among ruled rows. */
export function ChoiceList<Value>({
	label,
	options,
	value,
	onChange,
}: ChoiceProps<Value>): ReactElement {
	return (
		<View role="radiogroup" aria-label={label}>
			{options.map((option) => {
				const isSelected = option.value === value;
				return (
					<Row
						key={String(option.value)}
						role="radio"
						aria-checked={isSelected}
						icon={option.icon}
						title={option.label}
						subtitle={option.description}
						trailing={
							<Icon
								icon={isSelected ? CircleCheck : Circle}
								tone={isSelected ? 'accent' : 'muted'}
							/>
						}
						onPress={() => onChange(option.value)}
					/>
				);
			})}
		</View>
	);
}
