import type { ReactElement } from 'react';

import { CurrencyPicker } from '@/components/forms/currency-picker';
import { closeScreen } from '@/components/ui/close-screen';
import { ErrorText } from '@/components/ui/error-text';
import { Footnote } from '@/components/ui/footnote';
import { Sheet } from '@/components/ui/sheet';
import { listUsedCurrencies } from '@/core/conversion';
import type { Currency } from '@/core/money';
import { setDisplayCurrency } from '@/core/portfolio/changes';
import { useAction } from '@/hooks/use-action';
import { useApp } from '@/hooks/use-app';
import { useHead } from '@/hooks/use-ledger';
import { useI18n } from '@/i18n/use-i18n';

export function DisplayCurrencySheet(): ReactElement {
	const { t } = useI18n();
	const app = useApp();
	const head = useHead();
	const { runAction, errorMessage } = useAction();
	const { mainCurrency } = head.settings;

	async function saveCurrency(currency: Currency): Promise<void> {
		if (currency !== mainCurrency) void app.rates.refreshRates();
		await app.ledger.applyChange((ledger) => setDisplayCurrency(ledger, currency));
		closeScreen();
	}

	return (
		<Sheet title={t('portfolio.currency.title')}>
			<Footnote>{t('portfolio.currency.hint', { currency: mainCurrency })}</Footnote>
			<ErrorText message={errorMessage} className="px-5" />
			<CurrencyPicker
				value={head.portfolio.displayCurrency ?? mainCurrency}
				usedCurrencies={listUsedCurrencies(head)}
				onChange={(currency) => runAction(() => saveCurrency(currency))}
			/>
		</Sheet>
	);
}
