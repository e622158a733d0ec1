import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import Calendar from 'lucide-react-native/icons/calendar';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { Platform, useColorScheme, View } from 'react-native';

import { createLocalDate, getLocalTime, isValidDay, type Day } from '@/core/calendar';
import { getRelativeDayLabel } from '@/i18n/labels';
import { useI18n } from '@/i18n/use-i18n';
import { usePalette } from '@/theme/use-palette';

import { ErrorText } from '../ui/error-text';
import { Icon } from '../ui/icon';
import { Row } from '../ui/row';
import { ExpandableRow } from './expandable-row';

type DateRowProps = {
	label: string;
	value: Day | null;
	onChange: (day: Day) => void;
	error?: string;
	today: Day;
	/** Shown while `value` is null. */
	placeholder?: string;
	/** The bounds guide the picker only; the change still validates the day. */
	minDay?: Day;
	maxDay?: Day;
};

/** The picker is inline on iOS, a dialog on Android and the browser's own on the web. */
function DatePickerRow({
	label,
	value,
	onChange,
	today,
	placeholder = '',
	minDay,
	maxDay,
}: DateRowProps): ReactElement {
	const localizer = useI18n();
	const palette = usePalette();
	const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
	const valueLabel = value ? getRelativeDayLabel(value, today, localizer) : placeholder;
	const rowProps = {
		icon: Calendar,
		title: label,
		value: valueLabel,
		trailing: <Icon icon={ChevronDown} size={18} />,
	};

	if (Platform.OS === 'web') {
		return (
			<View className="web:focus-within:bg-band">
				<Row {...rowProps} />
				<input
					type="date"
					aria-label={label}
					value={value ?? ''}
					min={minDay}
					max={maxDay}
					onClick={({ currentTarget }) => currentTarget.showPicker()}
					onChange={({ target }) => isValidDay(target.value) && onChange(target.value)}
					style={{
						position: 'absolute',
						width: '100%',
						height: '100%',
						opacity: 0,
						colorScheme,
					}}
				/>
			</View>
		);
	}

	const initialDay = value ?? minDay ?? today;
	const pickerProps = {
		// Noon exists on every date in every time zone; midnight does not.
		value: createLocalDate(initialDay, '12:00'),
		minimumDate: minDay ? createLocalDate(minDay) : undefined,
		maximumDate: maxDay ? createLocalDate(maxDay, '23:59') : undefined,
		onValueChange: (_event: unknown, date: Date) => onChange(getLocalTime(date).today),
	};
	if (Platform.OS === 'android')
		return <Row {...rowProps} onPress={() => DateTimePickerAndroid.open(pickerProps)} />;
	return (
		<ExpandableRow
			icon={Calendar}
			label={label}
			value={valueLabel}
			// The picker reports no change for a tap on the day that it opens with.
			onExpand={() => value === null && onChange(initialDay)}
			renderPicker={() => (
				<DateTimePicker
					{...pickerProps}
					display="inline"
					locale={localizer.locale}
					themeVariant={colorScheme}
					accentColor={palette.accent}
					style={{ alignSelf: 'center' }}
				/>
			)}
		/>
	);
}

export function DateRow(props: DateRowProps): ReactElement {
	return (
		<>
			<DatePickerRow {...props} />
			<ErrorText message={props.error} className="px-5 py-2" />
		</>
	);
}
