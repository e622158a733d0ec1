import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Band } from '@/components/ui/band';
import { Footnote } from '@/components/ui/footnote';
import { IconDisc } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { getCategoryIcon } from '@/constants/category-icons';
import type { Month } from '@/core/calendar';
import type { CategorySpending } from '@/core/history/category-spending';
import { sumAmounts, type Minor } from '@/core/money';
import type { Head } from '@/core/records/head';
import { capitalizeFirst } from '@/i18n/date-format';
import { getCategoryName } from '@/i18n/labels';
import { useI18n } from '@/i18n/use-i18n';

type ComparisonProps = { previousMonth: Month | undefined; head: Head };

type CategoryRowProps = ComparisonProps & {
	spending: CategorySpending;
	/** The amount that fills a bar. */
	maxAmount: Minor;
};

function CategoryRow({ spending, maxAmount, previousMonth, head }: CategoryRowProps): ReactElement {
	const { t, formatMoney, formatMonth } = useI18n();
	const { categoryId, amount, previousAmount } = spending;
	const currency = head.settings.mainCurrency;
	const category = head.categories.find(({ id }) => id === categoryId);
	const getBarWidth = (value: Minor): `${number}%` =>
		`${(Math.max(value, 0) / maxAmount) * 100}%`;
	return (
		<View
			accessible
			testID="month-category"
			className="flex-row items-center gap-3 border-b border-rule px-5 py-2.5"
		>
			<IconDisc icon={getCategoryIcon(category?.icon)} />
			<View className="flex-1 gap-1">
				<View className="flex-row flex-wrap justify-between gap-x-3">
					<Text className="max-w-full">
						{category ? getCategoryName(category, t) : t('history.noCategory')}
					</Text>
					<Text variant="strong" className="max-w-full">
						{formatMoney(amount, currency)}
					</Text>
				</View>
				<View className="gap-0.5">
					<View
						className="h-1.5 rounded-full bg-accent"
						style={{ width: getBarWidth(amount) }}
					/>
					{previousMonth && (
						<View
							className="h-1.5 rounded-full bg-rule"
							style={{ width: getBarWidth(previousAmount) }}
						/>
					)}
				</View>
				{previousMonth && (
					<View className="flex-row flex-wrap justify-between gap-x-3">
						<Text variant="note" tone="muted" className="max-w-full">
							{t('history.previousAmount', {
								month: capitalizeFirst(formatMonth(previousMonth, 'name')),
								amount: formatMoney(previousAmount, currency),
							})}
						</Text>
						<Text variant="note" tone="muted" className="max-w-full">
							{formatMoney(amount - previousAmount, currency, { signed: true })}
						</Text>
					</View>
				)}
			</View>
		</View>
	);
}

type CategorySectionProps = ComparisonProps & {
	categories: CategorySpending[];
	/** What counted against the period's days; `undefined` before set-up. */
	dailySpending: Minor | undefined;
};

export function CategorySection({
	categories,
	dailySpending,
	...comparison
}: CategorySectionProps): ReactElement {
	const { t, formatMoney } = useI18n();
	const total = sumAmounts(categories, ({ amount }) => amount);
	const maxAmount = Math.max(
		1,
		...categories.flatMap(({ amount, previousAmount }) => [amount, previousAmount])
	);
	return (
		<>
			<Band
				label={t('history.byCategory')}
				value={formatMoney(total, comparison.head.settings.mainCurrency)}
			/>
			{categories.map((spending) => (
				<CategoryRow
					key={spending.categoryId ?? 'none'}
					{...comparison}
					spending={spending}
					maxAmount={maxAmount}
				/>
			))}
			{dailySpending !== undefined && dailySpending !== total && (
				<Footnote>{t('history.categoriesHint')}</Footnote>
			)}
		</>
	);
}
