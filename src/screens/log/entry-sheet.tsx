import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Trash from 'lucide-react-native/icons/trash';
import { useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { AmountField } from '@/components/forms/amount-field';
import { ChipGroup } from '@/components/forms/chip-group';
import type { InputHandle } from '@/components/forms/input';
import { RateField } from '@/components/forms/rate-field';
import { IconButton } from '@/components/ui/button';
import { ErrorText } from '@/components/ui/error-text';
import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { listUsedCurrencies } from '@/core/conversion';
import { appendOperator } from '@/core/input/arithmetic';
import type { Head } from '@/core/records/head';
import { transactionSchema, type Transaction } from '@/core/records/month';
import { useI18n } from '@/i18n/use-i18n';

import { CategoryChips } from './category-chips';
import { EntryDetails } from './entry-details';
import { needsRate, type EntryValues } from './entry-values';
import { HabitChips } from './habit-chips';
import { KeyboardBar } from './keyboard-bar';
import { useEntryForm } from './use-entry-form';
import { useEntryPreview } from './use-entry-preview';

type EntrySheetProps = {
	head: Head;
	defaultValues: EntryValues;
	/** The transaction being edited. */
	stored?: Transaction;
	/** Shown until the first edit, such as what a link got wrong. */
	initialError?: string;
};

export function EntrySheet({
	head,
	defaultValues,
	stored,
	initialError,
}: EntrySheetProps): ReactElement {
	const { t } = useI18n();
	const form = useEntryForm(head, defaultValues, stored);
	const previewText = useEntryPreview(head, form, stored);
	const amountRef = useRef<InputHandle>(null);
	const [isChoosingKind, setIsChoosingKind] = useState(false);
	const { kind, amount, currency, note } = form.values;
	const title = t(`common.kinds.${kind}`);

	/** Choosing from a picker takes the keyboard away; this brings it back. */
	function withAmountFocus<Value>(handleChange: (value: Value) => void): (value: Value) => void {
		return (value) => {
			handleChange(value);
			setIsChoosingKind(false);
			amountRef.current?.focus();
		};
	}

	const kindButton = (
		<Pressable
			role="button"
			aria-label={`${t('log.kind')}: ${title}`}
			aria-expanded={isChoosingKind}
			onPress={() => setIsChoosingKind(!isChoosingKind)}
			className="min-h-11 max-w-full flex-row items-center gap-1 rounded-field px-1 active:bg-band"
		>
			<Text variant="strong" isInHeader className="shrink">
				{title}
			</Text>
			<Icon icon={ChevronDown} tone="ink" size={16} />
		</Pressable>
	);
	const footer = (
		<>
			{!stored && kind === 'expense' && amount === '' && note === '' && (
				<HabitChips head={head} onSelect={form.logHabit} />
			)}
			<ErrorText
				message={form.submitError ?? (form.isDirty ? undefined : initialError)}
				className="px-5 pb-1 pt-2.5"
			/>
			<KeyboardBar
				submitLabel={t(stored ? 'common.save' : 'common.add')}
				onSubmit={form.submit}
				onOperator={withAmountFocus((operator) =>
					form.setValue('amount', appendOperator(amount, operator))
				)}
			/>
		</>
	);

	return (
		<Sheet
			title={title}
			titleControl={stored?.recurringId ? undefined : kindButton}
			action={
				stored && (
					<IconButton
						icon={Trash}
						label={t('common.delete')}
						onPress={() => form.deleteEntry(stored)}
					/>
				)
			}
			isDirty={form.isDirty}
			footer={footer}
		>
			{isChoosingKind && (
				<ChipGroup
					label={t('log.kind')}
					options={transactionSchema.shape.kind.options.map((value) => ({
						value,
						label: t(`common.kinds.${value}`),
					}))}
					value={kind}
					onChange={withAmountFocus(form.changeKind)}
				/>
			)}
			<AmountField
				{...form.getFieldProps('amount')}
				ref={amountRef}
				autoFocus={!stored}
				size="large"
				testID="log-amount"
				label={t('common.amount')}
				hint={previewText}
				currency={currency}
				currencyPicker={{
					usedCurrencies: listUsedCurrencies(head),
					onChange: withAmountFocus(form.changeCurrency),
				}}
				onSubmitEditing={form.submit}
			/>
			{needsRate(head, form.values, stored) && (
				<RateField
					{...form.getFieldProps('rate')}
					source={currency}
					target={head.settings.mainCurrency}
					suggestedRate={form.suggestedRate}
				/>
			)}
			<View className="pb-2">
				{kind !== 'income' && (
					<CategoryChips
						{...form.getFieldProps('categoryId')}
						categories={head.categories}
					/>
				)}
			</View>
			<EntryDetails head={head} form={form} stored={stored} />
		</Sheet>
	);
}
