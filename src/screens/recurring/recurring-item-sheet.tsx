import CirclePause from 'lucide-react-native/icons/circle-pause';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash';
import { useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { AmountField } from '@/components/forms/amount-field';
import { ChipGroup } from '@/components/forms/chip-group';
import { FormFooter } from '@/components/forms/form-footer';
import type { InputHandle } from '@/components/forms/input';
import { RateField } from '@/components/forms/rate-field';
import { SelectRow } from '@/components/forms/select-row';
import { SwitchRow } from '@/components/forms/switch-row';
import { TextField } from '@/components/forms/text-field';
import { MissingRecordSheet } from '@/components/missing-record-sheet';
import { IconButton } from '@/components/ui/button';
import { Footnote } from '@/components/ui/footnote';
import { Row } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { listUsedCurrencies } from '@/core/conversion';
import type { Currency } from '@/core/money';
import { recurringItemSchema, type RecurringItem } from '@/core/records/budget';
import type { Head } from '@/core/records/head';
import type { ReservePlan } from '@/core/recurring/overview';
import { useHead } from '@/hooks/use-ledger';
import { useI18n } from '@/i18n/use-i18n';

import { getCategoryOption } from '../categories/category-option';
import { isStartUndecided } from './item-values';
import { ScheduleRows } from './schedule-rows';
import { useItemForm } from './use-item-form';
import { useItemPreview } from './use-item-preview';

function ReserveRow({ plan, currency }: { plan: ReservePlan; currency: Currency }): ReactElement {
	const { t, formatMoney } = useI18n();
	const hint = t(
		plan.type === 'due' ? 'recurring.reserve.dueHint' : 'recurring.reserve.shareHint'
	);
	return (
		<View className="bg-tint">
			<Row
				testID="recurring-reserve"
				icon={PiggyBank}
				tone="accent"
				title={t(`recurring.reserve.${plan.type}`, {
					amount: formatMoney(plan.amountMain, currency),
				})}
				subtitle={
					plan.reservedMain > 0
						? t('recurring.reserve.soFar', {
								amount: formatMoney(plan.reservedMain, currency),
							})
						: hint
				}
			/>
		</View>
	);
}

type ItemFormSheetProps = {
	head: Head;
	stored: RecurringItem | undefined;
	defaultKind: RecurringItem['kind'];
};

function ItemFormSheet({ head, stored, defaultKind }: ItemFormSheetProps): ReactElement {
	const { t } = useI18n();
	const form = useItemForm(head, stored, defaultKind);
	const { amountHint, reservePlan } = useItemPreview(head, form, stored?.name);
	const nameRef = useRef<InputHandle>(null);
	const { mainCurrency } = head.settings;
	const { kind, currency } = form.values;
	const isForeign = currency !== mainCurrency;
	const categoryOptions = head.categories
		.filter(({ id, archived }) => !archived || id === stored?.categoryId)
		.map((category) => getCategoryOption(category, t));
	// The question can lie under the keyboard, so its error shows in the footer.
	const startError = isStartUndecided(form.values, head)
		? form.getFieldProps('includesPassedDueDays').error
		: undefined;

	return (
		<Sheet
			title={t(stored ? `recurring.kinds.${kind}` : `recurring.new.${kind}`)}
			action={
				stored && (
					<IconButton
						icon={Trash}
						label={t('common.delete')}
						onPress={() => form.deleteItem(stored)}
					/>
				)
			}
			isDirty={form.isDirty}
			footer={
				<FormFooter
					testID="recurring-save"
					label={t(stored ? 'common.save' : 'common.add')}
					error={form.submitError ?? startError}
					onPress={form.submit}
				/>
			}
		>
			{!stored && (
				<ChipGroup
					{...form.getFieldProps('kind')}
					label={t('log.kind')}
					options={recurringItemSchema.shape.kind.options.map((value) => ({
						value,
						label: t(`recurring.kinds.${value}`),
					}))}
				/>
			)}
			<AmountField
				{...form.getFieldProps('amount')}
				autoFocus={!stored}
				size="large"
				testID="recurring-amount"
				label={t('common.amount')}
				hint={amountHint || t(`recurring.amountHint.${kind}`)}
				currency={currency}
				currencyPicker={{
					usedCurrencies: listUsedCurrencies(head),
					onChange: form.changeCurrency,
				}}
				onSubmitEditing={() => nameRef.current?.focus()}
			/>
			{isForeign && (
				<RateField
					{...form.getFieldProps('rate')}
					source={currency}
					target={mainCurrency}
					suggestedRate={form.suggestedRate}
				/>
			)}
			<View className="border-b border-rule pb-3">
				<TextField
					{...form.getFieldProps('name')}
					ref={nameRef}
					label={t('common.name')}
					placeholder={t(`recurring.namePlaceholder.${kind}`)}
				/>
			</View>
			<ScheduleRows head={head} form={form} isNew={!stored} />
			{reservePlan && <ReserveRow plan={reservePlan} currency={mainCurrency} />}
			{kind === 'expense' && (
				<SelectRow
					{...form.getFieldProps('categoryId')}
					layout="chips"
					icon={Tag}
					label={t('common.category')}
					options={[
						{ value: null, label: t('recurring.noCategory') },
						...categoryOptions,
					]}
				/>
			)}
			{stored && (
				<SwitchRow
					{...form.getFieldProps('isPaused')}
					icon={CirclePause}
					title={t('recurring.pause')}
					subtitle={t(
						stored.reserve ? 'recurring.pauseReserveHint' : 'recurring.pauseHint'
					)}
				/>
			)}
			{isForeign && (
				<Footnote>
					{t(
						form.suggestedRate || form.values.rate
							? 'recurring.rateFollowsMarket'
							: 'recurring.rateOptional'
					)}
				</Footnote>
			)}
			{stored && head.setupState === 'complete' && (
				<Footnote>{t('recurring.editHint')}</Footnote>
			)}
		</Sheet>
	);
}

type RecurringItemSheetProps = { id: string | undefined; kind: RecurringItem['kind'] };

/** Without an `id` the sheet adds an item of `kind`. */
export function RecurringItemSheet({ id, kind }: RecurringItemSheetProps): ReactElement {
	const { t } = useI18n();
	const head = useHead();
	// The item as it was on opening: the form outlives its deletion.
	const [stored] = useState(() => head.recurringItems.find((item) => item.id === id));
	if (stored || id === undefined)
		return <ItemFormSheet head={head} stored={stored} defaultKind={kind} />;
	return <MissingRecordSheet title={t('recurring.title')} />;
}
