import type { ReactElement } from 'react';

import { AmountField } from '@/components/forms/amount-field';
import { ChipGroup } from '@/components/forms/chip-group';
import type { FieldProps } from '@/components/forms/field';
import { parseAmount, type AmountRules } from '@/core/input/amount';
import { negateAmount, type Currency, type Minor } from '@/core/money';
import type { FieldReader } from '@/hooks/field-reader';
import { useI18n } from '@/i18n/use-i18n';

const BALANCE_SIGNS = ['left', 'short'] as const;

/** A phone's decimal pad has no minus key, so the sign is a separate choice. */
export type BalanceValues = { balance: string; sign: (typeof BALANCE_SIGNS)[number] };

export const EMPTY_BALANCE: BalanceValues = { balance: '', sign: 'left' };

/** A typed minus and the choice `short` agree; they do not cancel. */
function applySign(amount: Minor, { sign }: BalanceValues): Minor {
	return sign === 'short' && amount > 0 ? negateAmount(amount) : amount;
}

/** Returns the balance for a preview; `undefined` while the field holds no valid amount. */
export function getFieldBalance(values: BalanceValues, rules: AmountRules): Minor | undefined {
	const result = parseAmount(values.balance, { ...rules, isBalance: true });
	return result.ok ? applySign(result.value, values) : undefined;
}

export function readBalance(
	values: BalanceValues,
	reader: FieldReader<BalanceValues>,
	currency: Currency
): Minor {
	return applySign(reader.readAmount('balance', currency, { isBalance: true }), values);
}

type BalanceFieldProps = {
	label: string;
	hint: string | undefined;
	currency: Currency;
	amount: FieldProps<string>;
	sign: FieldProps<BalanceValues['sign']>;
	autoFocus?: boolean;
};

export function BalanceField({ amount, sign, ...props }: BalanceFieldProps): ReactElement {
	const { t } = useI18n();
	return (
		<>
			<ChipGroup
				{...sign}
				label={t('history.balance.sign')}
				options={BALANCE_SIGNS.map((value) => ({
					value,
					label: t(`history.balance.${value}`),
				}))}
			/>
			<AmountField {...amount} {...props} size="large" testID="balance-amount" />
		</>
	);
}
