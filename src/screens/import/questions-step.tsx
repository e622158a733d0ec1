import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { ChoiceList, type Option } from '@/components/forms/choice-list';
import { Band } from '@/components/ui/band';
import { Text } from '@/components/ui/text';
import { parseAmountCell } from '@/core/csv/amount-cell';
import { DATE_ORDERS, parseDateCell, resolveDate } from '@/core/csv/date-cell';
import type { Question, StatementFormat } from '@/core/csv/statement';
import { getCell } from '@/core/csv/table';
import { convertToMinor, type Currency } from '@/core/money';
import { useAction } from '@/hooks/use-action';
import { useI18n, type Localizer } from '@/i18n/use-i18n';

import { DECIMAL_MARK_NAMES, listSignOptions } from './format-options';
import { getReadErrorMessage } from './read-error-message';
import { StepScreen, type StepProps } from './step-screen';
import { TaskFooter } from './task-footer';

/** Labels each answer with what the question's cell would then mean. */
function listAnswers(
	{ topic, cellText }: Question,
	currency: Currency,
	{ t, formatDay, formatMoney }: Localizer
): Option<string>[] {
	if (topic === 'sign') return listSignOptions(t);
	if (topic === 'decimalMark') {
		const amount = parseAmountCell(cellText);
		return DECIMAL_MARK_NAMES.map(({ value, name }) => ({
			value,
			label: formatMoney(convertToMinor(amount?.values[value] ?? 0, currency), currency),
			description: t(`import.decimalMarks.${name}`),
		}));
	}
	const cell = parseDateCell(cellText);
	return DATE_ORDERS.flatMap((value) => {
		const date = cell && resolveDate(cell, value);
		if (!date) return [];
		return {
			value,
			label: formatDay(date.day, 'medium'),
			description: t(`import.dateOrders.${value}`),
		};
	});
}

export function QuestionsStep({ session, preview }: StepProps): ReactElement {
	const localizer = useI18n();
	const { t, formatInteger } = localizer;
	const { runAction, errorMessage } = useAction(getReadErrorMessage);
	const [answers, setAnswers] = useState<Partial<StatementFormat>>({});
	const { questions, settings } = preview.statement;

	return (
		<StepScreen
			title={t('import.questions.title', { count: questions.length })}
			onBack={session.closeFile}
			footer={
				<TaskFooter
					tasks={session.tasks}
					activity="reading"
					label={t('common.continue')}
					error={errorMessage}
					disabled={questions.some(({ topic }) => !answers[topic])}
					onPress={() => runAction(() => session.changeSettings(answers))}
				/>
			}
		>
			{questions.map((question) => {
				const { topic, row, cellText } = question;
				const prompt = t(`import.questions.${topic}`, { value: cellText });
				const note = getCell(row, settings.columns.note);
				return (
					<View key={topic}>
						<Band
							label={t(`import.format.${topic}`)}
							value={t('import.rowNumber', { row: formatInteger(row.rowNumber) })}
						/>
						<View className="gap-0.5 px-5 pb-2 pt-4">
							<Text variant="strong">{prompt}</Text>
							{note !== '' && (
								<Text variant="note" tone="muted" numberOfLines={2}>
									{note}
								</Text>
							)}
						</View>
						<ChoiceList
							label={prompt}
							options={listAnswers(question, settings.currency, localizer)}
							value={answers[topic]}
							onChange={(value) => setAnswers({ ...answers, [topic]: value })}
						/>
					</View>
				);
			})}
		</StepScreen>
	);
}
