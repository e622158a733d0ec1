import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { Keyboard, useWindowDimensions, View } from 'react-native';

import type { Currency } from '@/core/money';
import { useI18n } from '@/i18n/use-i18n';

import { Chip } from '../ui/chip';
import { getFittedFontSize } from '../ui/figure';
import { Text } from '../ui/text';
import { CurrencyPicker, type CurrencyPickerProps } from './currency-picker';
import { Field, type FieldProps } from './field';
import { Input, type InputProps } from './input';

const FONT_SIZES = { large: 36, regular: 22 };
const MIN_FONT_SIZE = 16;
/** The gutters, the box's padding and the currency chip. */
const WIDTH_AROUND_TEXT = 160;

type AmountFieldProps = FieldProps<string> &
	Pick<InputProps, 'autoFocus' | 'testID' | 'onSubmitEditing' | 'ref'> & {
		label: string;
		hint?: string;
		/** `large` is a sheet's main amount, and shows no label. */
		size?: keyof typeof FONT_SIZES;
		currency: Currency;
		/** Lets the user change the currency. */
		currencyPicker?: Pick<CurrencyPickerProps, 'onChange' | 'usedCurrencies'>;
	};

export function AmountField({
	label,
	hint,
	error,
	onChange,
	size = 'regular',
	currency,
	currencyPicker,
	...props
}: AmountFieldProps): ReactElement {
	const { t, formatAmountInput } = useI18n();
	const { width, fontScale } = useWindowDimensions();
	const [isPickerOpen, setIsPickerOpen] = useState(false);
	const fittedSize = getFittedFontSize(
		props.value,
		width - WIDTH_AROUND_TEXT,
		FONT_SIZES[size] * fontScale
	);

	function togglePicker(): void {
		Keyboard.dismiss();
		setIsPickerOpen(!isPickerOpen);
	}

	function selectCurrency(selected: Currency): void {
		setIsPickerOpen(false);
		currencyPicker?.onChange(selected);
	}

	const currencyControl = currencyPicker ? (
		<Chip
			label={currency}
			aria-label={`${t('common.currency')}: ${currency}`}
			aria-expanded={isPickerOpen}
			trailingIcon={ChevronDown}
			onPress={togglePicker}
		/>
	) : (
		<Text tone="muted">{currency}</Text>
	);

	return (
		<>
			<Field label={size === 'regular' ? label : undefined} hint={hint} error={error}>
				<Input
					{...props}
					aria-label={label}
					hasError={Boolean(error)}
					onChangeText={onChange}
					placeholder={formatAmountInput(0, currency)}
					inputMode="decimal"
					autoComplete="off"
					submitBehavior="submit"
					allowFontScaling={false}
					className={props.value === '' ? 'font-regular' : 'font-semibold'}
					style={{
						fontSize: Math.max(fittedSize, MIN_FONT_SIZE),
						minHeight: FONT_SIZES[size] + 34,
					}}
					trailing={currencyControl}
				/>
			</Field>
			{currencyPicker && isPickerOpen && (
				<View className="mb-2 border-t border-rule">
					<CurrencyPicker
						value={currency}
						usedCurrencies={currencyPicker.usedCurrencies}
						onChange={selectCurrency}
					/>
				</View>
			)}
		</>
	);
}
