import { parseAmount } from '@/core/input/amount';
import type { Currency, Minor } from '@/core/money';
import { useI18n } from '@/i18n/use-i18n';

/** The parser returns `undefined` for refused text. It accepts `prefilledAmount` at any size. */
export function useAmountParser(
	prefilledAmount: Minor | undefined
): (text: string, currency: Currency) => Minor | undefined {
	const { groupingMark } = useI18n();
	return (text, currency) => {
		const result = parseAmount(text, { currency, groupingMark, prefilledAmount });
		return result.ok ? result.value : undefined;
	};
}
