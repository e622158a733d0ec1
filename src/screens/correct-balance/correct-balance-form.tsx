import { useMemo, type ReactElement } from 'react';

import { FormFooter } from '@/components/forms/form-footer';
import { closeScreen } from '@/components/ui/close-screen';
import { Footnote } from '@/components/ui/footnote';
import { Row } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { getCurrentPeriod } from '@/core/budget/periods';
import { correctBalance } from '@/core/budget/stated-balance';
import { getTodayFigures } from '@/core/budget/today';
import type { LedgerChange } from '@/core/ledger/ledger';
import type { Minor } from '@/core/money';
import type { Head } from '@/core/records/head';
import { useApp } from '@/hooks/use-app';
import { useAppForm } from '@/hooks/use-app-form';
import { useChangePreview } from '@/hooks/use-change-preview';
import { useFundEffectText } from '@/hooks/use-fund-effect-text';
import { useLedgerQuery } from '@/hooks/use-ledger';
import { useI18n } from '@/i18n/use-i18n';

import { BalanceField, EMPTY_BALANCE, getFieldBalance, readBalance } from './balance-field';

function createCorrection(balance: Minor): LedgerChange {
	return (ledger, context) => correctBalance(ledger, balance, context);
}

export function CorrectBalanceForm({ head }: { head: Head }): ReactElement {
	const localizer = useI18n();
	const { t, formatDay, formatMoney, groupingMark } = localizer;
	const { ledger, toasts } = useApp();
	const currency = head.settings.mainCurrency;
	const form = useAppForm({
		defaultValues: EMPTY_BALANCE,
		parseValues: (values, reader) => ({ balance: readBalance(values, reader, currency) }),
		async onSubmit({ balance }) {
			await ledger.applyChange(createCorrection(balance));
			toasts.showToast({
				message: t('history.balance.saved', { amount: formatMoney(balance, currency) }),
			});
			closeScreen();
		},
	});
	const balance = getFieldBalance(form.values, { currency, groupingMark });
	const recordedBalance = useLedgerQuery(getTodayFigures).data?.balance;
	const preview = useChangePreview(
		useMemo(() => (balance === undefined ? undefined : createCorrection(balance)), [balance])
	);
	const effectText = useFundEffectText(preview);

	return (
		<Sheet
			title={t('daily.gap.action')}
			isDirty={form.values.balance !== ''}
			footer={
				<FormFooter
					testID="balance-save"
					label={t('common.save')}
					error={form.submitError}
					onPress={form.submit}
				/>
			}
		>
			<Text className="px-5 py-2">
				{t('onboarding.balance.description', {
					date: formatDay(getCurrentPeriod(head).lastDay, 'short'),
				})}
			</Text>
			<BalanceField
				autoFocus
				label={t('onboarding.balance.label')}
				hint={effectText}
				currency={currency}
				amount={form.getFieldProps('balance')}
				sign={form.getFieldProps('sign')}
			/>
			{recordedBalance !== undefined && (
				<Row
					title={t('history.balance.recorded')}
					value={formatMoney(recordedBalance, currency)}
				/>
			)}
			{recordedBalance !== undefined && balance !== undefined && (
				<Row
					title={t('history.balance.difference')}
					value={formatMoney(balance - recordedBalance, currency, { signed: true })}
				/>
			)}
			<Footnote>{t('history.balance.footnote')}</Footnote>
		</Sheet>
	);
}
