import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import type { RowProps } from '../ui/row';
import { ChipGroup } from './chip-group';
import { ChoiceList, type ChoiceProps } from './choice-list';
import { ExpandableRow } from './expandable-row';

type SelectRowProps<Value> = ChoiceProps<Value> & {
	icon?: LucideIcon;
	variant?: RowProps['variant'];
	/** `chips` suits many short options, such as numbers. */
	layout?: 'rows' | 'chips';
	/** Replaces the selected option's label in the row. */
	valueLabel?: string;
};

export function SelectRow<Value>({
	icon,
	variant,
	layout = 'rows',
	valueLabel,
	onChange,
	...choice
}: SelectRowProps<Value>): ReactElement {
	const Picker = layout === 'rows' ? ChoiceList<Value> : ChipGroup<Value>;
	const selected = choice.options.find((option) => option.value === choice.value);
	return (
		<ExpandableRow
			icon={icon}
			variant={variant}
			label={choice.label}
			value={valueLabel ?? selected?.label ?? ''}
			renderPicker={(collapse) => (
				<Picker
					{...choice}
					onChange={(value) => {
						collapse();
						onChange(value);
					}}
				/>
			)}
		/>
	);
}
