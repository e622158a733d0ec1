import { roundRate } from '@/core/market/exchange-rates';
import type { Currency, DecimalString } from '@/core/money';

import type { Formatter } from './formatter';

/** `rate` is units of `target` per unit of `source`: `1 GBP = 1.2 EUR`. */
export function formatRate(
	rate: DecimalString,
	source: Currency,
	target: Currency,
	{ formatDecimal }: Formatter
): string {
	return `1\u00A0${source} = ${formatDecimal(roundRate(rate))}\u00A0${target}`;
}
