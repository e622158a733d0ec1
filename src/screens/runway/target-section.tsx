import { useState, type ReactElement } from 'react';

import { DateRow } from '@/components/forms/date-row';
import { Band } from '@/components/ui/band';
import { Footnote } from '@/components/ui/footnote';
import { Row } from '@/components/ui/row';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { addDays, type Day } from '@/core/calendar';
import type { Currency } from '@/core/money';
import { getRequiredDailySpend, type RunwayInputs } from '@/core/runway/runway';
import { useI18n } from '@/i18n/use-i18n';

type TargetSectionProps = { inputs: RunwayInputs; currency: Currency };

function RequiredSpend({
	inputs,
	currency,
	targetDay,
}: TargetSectionProps & { targetDay: Day }): ReactElement {
	const { t, formatMoney } = useI18n();
	const { total, afterBills } = getRequiredDailySpend(inputs, targetDay);
	useAnnouncement(`${t('runway.target.required')}: ${formatMoney(total, currency)}`);
	return (
		<>
			<Row
				variant="total"
				testID="runway-required"
				title={t('runway.target.required')}
				subtitle={t('runway.target.requiredHint')}
				value={formatMoney(total, currency)}
			/>
			{afterBills >= 0 ? (
				<Row
					title={t('runway.target.afterBills')}
					value={formatMoney(afterBills, currency)}
				/>
			) : (
				<Footnote>
					{t('runway.target.billsExceed', { amount: formatMoney(-afterBills, currency) })}
				</Footnote>
			)}
		</>
	);
}

export function TargetSection(props: TargetSectionProps): ReactElement {
	const { t } = useI18n();
	const [targetDay, setTargetDay] = useState<Day | null>(null);
	const today = props.inputs.day;
	const isPast = targetDay !== null && targetDay <= today;
	return (
		<>
			<Band label={t('runway.target.title')} />
			<DateRow
				label={t('runway.target.date')}
				placeholder={t('runway.target.placeholder')}
				value={targetDay}
				onChange={setTargetDay}
				error={isPast ? t('errors.targetDatePast') : undefined}
				today={today}
				minDay={addDays(today, 1)}
			/>
			{targetDay && !isPast && <RequiredSpend {...props} targetDay={targetDay} />}
		</>
	);
}
