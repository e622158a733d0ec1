import { addRecentCurrency } from '../conversion';
import type { Currency } from '../money';
import type { Period, RecurringItem } from '../records/budget';
import type { Head } from '../records/head';
import type { Vault } from '../records/holdings';
import { isVaultCurrencyFixed } from '../vault/settings';
import type { Converter } from './converter';

function convertRecurringItem(item: RecurringItem, converter: Converter): RecurringItem {
	const { rateToMain, reserve } = item;
	return {
		...item,
		rateToMain:
			item.currency === converter.currency
				? '1'
				: rateToMain && converter.convertRateToMain(rateToMain),
		reserve: reserve && { ...reserve, amountMain: converter.convertAmount(reserve.amountMain) },
	};
}

function convertPeriod(
	period: Period,
	{ convertAmount, convertOptionalAmount }: Converter
): Period {
	const { plan } = period;
	return {
		...period,
		plan: plan && {
			day: plan.day,
			fund: convertAmount(plan.fund),
			income: convertAmount(plan.income),
			fixed: convertAmount(plan.fixed),
			adjustments: convertOptionalAmount(plan.adjustments),
		},
		reservedMain: convertOptionalAmount(period.reservedMain),
		releasedMain: convertOptionalAmount(period.releasedMain),
	};
}

/** A vault that was never used or configured follows the main currency. */
function convertVault(vault: Vault, oldCurrency: Currency, converter: Converter): Vault {
	const isUnused = !isVaultCurrencyFixed(vault) && !vault.goal && vault.currency === oldCurrency;
	if (isUnused) return { ...vault, currency: converter.currency };
	const movements = vault.movements.map((movement) =>
		vault.currency === converter.currency
			? { ...movement, amountMain: movement.amountVault, rate: '1' }
			: {
					...movement,
					amountMain: converter.convertAmount(movement.amountMain),
					rate: converter.convertRateFromMain(movement.rate),
				}
	);
	return { ...vault, movements };
}

/** Leaves out month summaries and period totals, which derive from the converted months. */
export function convertHead(head: Head, converter: Converter): Head {
	const { statedBalance } = head;
	const oldCurrency = head.settings.mainCurrency;
	const converted: Head = {
		...head,
		settings: { ...head.settings, mainCurrency: converter.currency },
		statedBalance: statedBalance && {
			...statedBalance,
			typedAmountMain: converter.convertOptionalAmount(statedBalance.typedAmountMain),
		},
		recentCurrencies: head.recentCurrencies.filter(
			(currency) => currency !== converter.currency
		),
		recurringItems: head.recurringItems.map((item) => convertRecurringItem(item, converter)),
		periods: head.periods.map((period) => convertPeriod(period, converter)),
		vault: convertVault(head.vault, oldCurrency, converter),
	};
	return { ...converted, recentCurrencies: addRecentCurrency(converted, oldCurrency) };
}
