import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';

import { Icon } from '../ui/icon';
import { Row, type RowProps } from '../ui/row';

type ExpandableRowProps = {
	label: string;
	value: string;
	icon?: LucideIcon;
	variant?: RowProps['variant'];
	onExpand?: () => void;
	renderPicker: (collapse: () => void) => ReactNode;
};

/** A row that opens its picker inline, so that no sheet opens on a sheet. */
export function ExpandableRow({
	label,
	value,
	icon,
	variant,
	onExpand,
	renderPicker,
}: ExpandableRowProps): ReactElement {
	const [isExpanded, setIsExpanded] = useState(false);

	function togglePicker(): void {
		Keyboard.dismiss();
		if (!isExpanded) onExpand?.();
		setIsExpanded(!isExpanded);
	}

	return (
		<>
			<Row
				icon={icon}
				variant={variant}
				title={label}
				value={value}
				aria-expanded={isExpanded}
				trailing={<Icon icon={isExpanded ? ChevronUp : ChevronDown} size={18} />}
				onPress={togglePicker}
			/>
			{isExpanded && (
				<View className="bg-band">{renderPicker(() => setIsExpanded(false))}</View>
			)}
		</>
	);
}
