import { useNavigation } from 'expo-router';
import { useState } from 'react';

import { closeScreen } from '@/components/ui/close-screen';
import { archiveAsset, saveAsset, unarchiveAsset, type AssetInput } from '@/core/portfolio/changes';
import { applyQuotes, getMarketSymbol } from '@/core/portfolio/quotes';
import type { Head } from '@/core/records/head';
import type { Asset } from '@/core/records/holdings';
import { useAllowances } from '@/hooks/use-allowances';
import { useApp } from '@/hooks/use-app';
import { useAppForm, type AppForm } from '@/hooks/use-app-form';
import { useSaveAndClose } from '@/hooks/use-save-and-close';
import { useI18n } from '@/i18n/use-i18n';
import { refreshRatesInUse } from '@/store/rate-effects';

import {
	getDefaultValues,
	parseAssetValues,
	type AssetDraft,
	type AssetValues,
} from './asset-values';

export type AssetForm = AppForm<AssetValues> & { archive: () => void };

/** Returns the symbol of `input` unless `stored` already has a price for it. */
function findUnpricedSymbol(input: AssetInput, stored: Asset | undefined): string | undefined {
	const symbol = getMarketSymbol(input);
	return stored?.lastQuote && getMarketSymbol(stored) === symbol ? undefined : symbol;
}

export function useAssetForm(head: Head, stored: Asset | undefined): AssetForm {
	const app = useApp();
	const { applyChange } = app.ledger;
	const localizer = useI18n();
	const { t } = localizer;
	const navigation = useNavigation();
	const saveAndClose = useSaveAndClose();
	const { canFetchPrices } = useAllowances();
	const [id] = useState(() => stored?.id ?? app.services.createId());

	async function submitAsset(draft: AssetDraft): Promise<void> {
		const input = { ...draft, id };
		const symbol = findUnpricedSymbol(input, stored);
		const lookup = symbol ? await app.portfolio.prices.lookUpSymbol(symbol) : undefined;
		const isCancelled = !navigation.isFocused();
		// The symbol field shows an unknown symbol from the status that the lookup recorded.
		if (isCancelled || lookup?.unknownSymbols.length) return;

		await applyChange((ledger) => applyQuotes(saveAsset(ledger, input), lookup?.quotes ?? []));
		void refreshRatesInUse(app);
		closeScreen();
	}

	function archiveStoredAsset(): Promise<void> {
		return saveAndClose({
			change: (ledger) => archiveAsset(ledger, id),
			undoChange: (ledger) => unarchiveAsset(ledger, id),
			message: t('portfolio.archive.done'),
		});
	}

	const form = useAppForm<AssetValues, AssetDraft>({
		defaultValues: getDefaultValues(stored, head.settings.mainCurrency, localizer),
		parseValues: (values, reader) => parseAssetValues(values, reader, { canFetchPrices, t }),
		onSubmit: submitAsset,
	});
	return { ...form, archive: () => form.runAction(archiveStoredAsset) };
}
