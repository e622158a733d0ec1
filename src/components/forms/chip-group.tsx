import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { Chip } from '../ui/chip';
import type { ChoiceProps } from './choice-list';

/** One choice among chips, which wrap or, with `scrollable`, scroll sideways. */
export function ChipGroup<Value>({
	label,
	options,
	value,
	onChange,
	scrollable,
}: ChoiceProps<Value> & { scrollable?: boolean }): ReactElement {
	const chips = (
		<View
			role="radiogroup"
			aria-label={label}
			className={`flex-row gap-2 px-5 py-2 ${scrollable ? '' : 'flex-wrap'}`}
		>
			{options.map((option) => (
				<Chip
					key={String(option.value)}
					label={option.label}
					icon={option.icon}
					selected={option.value === value}
					onPress={() => onChange(option.value)}
				/>
			))}
		</View>
	);
	return scrollable ? <ChipScroller>{chips}</ChipScroller> : chips;
}

export function ChipScroller({ children }: { children: ReactElement }): ReactElement {
	return (
		<ScrollView
			horizontal
			showsHorizontalScrollIndicator={false}
			keyboardShouldPersistTaps="always"
			className="shrink-0 grow-0"
		>
			{children}
		</ScrollView>
	);
}
