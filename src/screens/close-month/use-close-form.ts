import { getFieldRate, type SuggestedRate } from '@/components/forms/rate-field';
import { closePeriod, type CloseInput } from '@/core/budget/close';
import type { Minor } from '@/core/money';
import type { Period } from '@/core/records/budget';
import type { Head } from '@/core/records/head';
import { useApp } from '@/hooks/use-app';
import { useAppForm, type AppForm } from '@/hooks/use-app-form';
import { useMarketRate } from '@/hooks/use-market-rate';
import { useI18n } from '@/i18n/use-i18n';

import {
	EMPTY_BALANCE,
	getFieldBalance,
	readBalance,
	type BalanceValues,
} from '../correct-balance/balance-field';

/** A field is `null` until the user overrides its suggestion. */
type CloseValues = BalanceValues & {
	destination: CloseInput['destination'] | null;
	rate: string | null;
};

/** What the form holds, as far as it is valid. */
export type CloseDraft = CloseInput & {
	/** `undefined` until the user states what was left after days that were not logged. */
	leftover: Minor | undefined;
	needsRate: boolean;
};

export type CloseFormOptions = { head: Head; period: Period; onClosed: () => void };

type CloseForm = {
	form: AppForm<CloseValues>;
	draft: CloseDraft;
	marketRate: SuggestedRate | undefined;
};

export function useCloseForm({ head, period, onClosed }: CloseFormOptions): CloseForm {
	const { groupingMark } = useI18n();
	const { applyChange } = useApp().ledger;
	const currency = head.settings.mainCurrency;
	const marketRate = useMarketRate(currency, head.vault.currency);
	const hasNotLoggedDays = Boolean(period.totals?.notLoggedDayCount);

	function createDraft(values: CloseValues): CloseDraft {
		const actualLeftover = hasNotLoggedDays
			? getFieldBalance(values, { currency, groupingMark })
			: undefined;
		const leftover = hasNotLoggedDays ? actualLeftover : period.totals?.leftover;
		const destination = values.destination ?? (leftover && leftover < 0 ? 'carry' : 'vault');
		return {
			periodId: period.id,
			destination,
			actualLeftover,
			vaultRate: getFieldRate(values.rate, marketRate),
			leftover,
			needsRate:
				Boolean(leftover) && destination === 'vault' && head.vault.currency !== currency,
		};
	}

	const form = useAppForm<CloseValues, CloseInput>({
		defaultValues: { ...EMPTY_BALANCE, destination: null, rate: null },
		parseValues(values, reader) {
			const { periodId, destination, needsRate } = createDraft(values);
			return {
				periodId,
				destination,
				actualLeftover: hasNotLoggedDays
					? readBalance(values, reader, currency)
					: undefined,
				vaultRate: needsRate ? reader.readRate('rate', marketRate?.rate) : undefined,
			};
		},
		async onSubmit(input) {
			await applyChange((ledger, context) => closePeriod(ledger, input, context));
			onClosed();
		},
	});
	return { form, draft: createDraft(form.values), marketRate };
}
