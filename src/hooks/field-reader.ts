import * as z from 'zod';

import { MAX_TYPED_AMOUNT, parseAmount } from '@/core/input/amount';
import { parseDecimal } from '@/core/input/number-text';
import { getCurrencyDecimals, type Currency, type DecimalString, type Minor } from '@/core/money';
import type { Localizer } from '@/i18n/use-i18n';

/** Reads a form's text fields. A refused field gets its message, and the form is not submitted. */
export type FieldReader<Values> = {
	readAmount(name: keyof Values, currency: Currency, options?: { isBalance?: boolean }): Minor;
	/** A field that is empty or zero reads as `undefined`. */
	readOptionalAmount(name: keyof Values, currency: Currency): Minor | undefined;
	/** A field whose value is `null` has not been edited, and reads as `suggestedRate`. */
	readRate(name: keyof Values, suggestedRate: DecimalString | undefined): DecimalString;
	readQuantity(name: keyof Values): DecimalString;
	rejectField(name: keyof Values, message: string): never;
};

export function createFieldReader<Values>(
	values: Values,
	context: z.RefinementCtx,
	{ t, groupingMark, formatInteger }: Localizer
): FieldReader<Values> {
	function getText(name: keyof Values): string {
		const value = values[name];
		return typeof value === 'string' ? value : '';
	}

	function rejectField(name: keyof Values, message: string): never {
		context.addIssue({ code: 'custom', path: [name], message });
		return z.NEVER;
	}

	const readAmount: FieldReader<Values>['readAmount'] = (name, currency, options) => {
		const result = parseAmount(getText(name), { currency, groupingMark, ...options });
		if (result.ok) return result.value;
		const problem =
			result.problem === 'tooPrecise' && getCurrencyDecimals(currency) === 0
				? 'notWhole'
				: result.problem;
		return rejectField(
			name,
			t(`errors.amount.${problem}`, { limit: formatInteger(MAX_TYPED_AMOUNT), currency })
		);
	};

	return {
		rejectField,
		readAmount,
		readOptionalAmount: (name, currency) =>
			/^[\s0.,]*$/.test(getText(name)) ? undefined : readAmount(name, currency),
		readRate(name, suggestedRate) {
			if (values[name] === null && suggestedRate !== undefined) return suggestedRate;
			const result = parseDecimal(getText(name));
			if (result.ok) return result.value;
			return rejectField(
				name,
				result.problem === 'empty'
					? t('errors.rateRequired')
					: t(`errors.decimal.${result.problem}`)
			);
		},
		readQuantity(name) {
			const result = parseDecimal(getText(name));
			return result.ok
				? result.value
				: rejectField(name, t(`errors.decimal.${result.problem}`));
		},
	};
}
