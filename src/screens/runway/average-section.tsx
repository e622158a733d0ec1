import type { ReactElement } from 'react';

import { Band } from '@/components/ui/band';
import { Footnote } from '@/components/ui/footnote';
import { Row } from '@/components/ui/row';
import type { Currency } from '@/core/money';
import { getDailyAmount } from '@/core/runway/average-spending';
import { getAverageSpending, type RunwayInputs } from '@/core/runway/runway';
import { useI18n } from '@/i18n/use-i18n';

type AverageSectionProps = { inputs: RunwayInputs; currency: Currency };

export function AverageSection({ inputs, currency }: AverageSectionProps): ReactElement {
	const { t, formatMoney } = useI18n();
	const { everyday, bills } = inputs;
	return (
		<>
			<Band label={t('runway.average.title')} />
			<Row
				testID="runway-everyday"
				title={t('runway.average.everyday')}
				subtitle={t('runway.average.everydayHint', {
					amount: formatMoney(everyday.amount, currency),
					days: everyday.dayCount,
				})}
				value={formatMoney(getDailyAmount(everyday), currency)}
			/>
			<Row
				testID="runway-bills"
				title={t('common.bills')}
				subtitle={t('runway.average.billsHint', {
					amount: formatMoney(bills.amount, currency),
					days: bills.dayCount,
				})}
				value={formatMoney(getDailyAmount(bills), currency)}
			/>
			<Row
				variant="total"
				testID="runway-average"
				title={t('runway.average.total')}
				value={formatMoney(getAverageSpending(inputs), currency)}
			/>
			<Footnote>{t('runway.average.note')}</Footnote>
		</>
	);
}
