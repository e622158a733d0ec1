import type { ReactElement } from 'react';

import { parseDecimal } from '@/core/input/number-text';
import { roundRate } from '@/core/market/exchange-rates';
import type { Currency, DecimalString } from '@/core/money';
import { useI18n, type Localizer } from '@/i18n/use-i18n';

import { Text } from '../ui/text';
import { Field, type FieldProps } from './field';
import { Input } from './input';

/** A market rate with its publication time or, without one, the rate that a record was saved at. */
export type SuggestedRate = { rate: DecimalString; asOf?: string };

/** `value` is null until the user overwrites the suggested rate. */
type RateFieldProps = FieldProps<string | null> & {
	source: Currency;
	target: Currency;
	suggestedRate: SuggestedRate | undefined;
};

/** Returns the rate that the field holds, for a preview; `undefined` while it holds none. */
export function getFieldRate(
	value: string | null,
	suggestedRate: SuggestedRate | undefined
): DecimalString | undefined {
	if (value === null) return suggestedRate?.rate;
	const result = parseDecimal(value);
	return result.ok ? result.value : undefined;
}

function getRateHint(
	{ value, suggestedRate }: RateFieldProps,
	{ t, formatDay }: Localizer
): string {
	if (value !== null) return t('common.rate.typed');
	if (!suggestedRate) return t('common.rate.missing');
	if (!suggestedRate.asOf) return t('common.rate.saved');
	return t('common.rate.market', { date: formatDay(suggestedRate.asOf.slice(0, 10), 'medium') });
}

export function RateField(props: RateFieldProps): ReactElement {
	const { value, onChange, error, source, target, suggestedRate } = props;
	const localizer = useI18n();
	const suggestedText = suggestedRate
		? localizer.formatDecimal(roundRate(suggestedRate.rate))
		: '';
	return (
		<Field hint={getRateHint(props, localizer)} error={error}>
			<Input
				aria-label={localizer.t('common.rate.label', { source, target })}
				testID="rate-input"
				value={value ?? suggestedText}
				onChangeText={onChange}
				hasError={Boolean(error)}
				inputMode="decimal"
				autoComplete="off"
				leading={<Text tone="muted" maxFontSizeMultiplier={1.3}>{`1 ${source} =`}</Text>}
				trailing={
					<Text tone="muted" maxFontSizeMultiplier={1.3}>
						{target}
					</Text>
				}
			/>
		</Field>
	);
}
