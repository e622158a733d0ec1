import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { ChoiceList, type Option } from '@/components/forms/choice-list';
import { Band } from '@/components/ui/band';
import { Footnote } from '@/components/ui/footnote';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/components/ui/use-announcement';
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

/** Asks one question at a time, and reads the file again after the last answer. */
export function QuestionsStep({ session, preview }: StepProps): ReactElement | null {
	const localizer = useI18n();
	const { t, formatInteger } = localizer;
	const { runAction, errorMessage } = useAction(getReadErrorMessage);
	const [answers, setAnswers] = useState<Partial<StatementFormat>>({});
	const [questionIndex, setQuestionIndex] = useState(0);
	const { questions, settings } = preview.statement;
	const question = questions[questionIndex];
	const prompt =
		question && t(`import.questions.${question.topic}`, { value: question.cellText });
	useAnnouncement(prompt);
	if (!question || !prompt) return null;

	const { topic, row } = question;
	const questionNumber = questionIndex + 1;

	function submitAnswer(): void {
		if (questionNumber < questions.length) setQuestionIndex(questionIndex + 1);
		else runAction(() => session.changeSettings(answers));
	}

	return (
		<StepScreen
			title={t('import.questions.title', { count: questions.length })}
			onBack={
				questionIndex === 0 ? session.closeFile : () => setQuestionIndex(questionIndex - 1)
			}
			footer={
				<TaskFooter
					tasks={session.tasks}
					activity="reading"
					label={t('common.continue')}
					error={errorMessage}
					disabled={!answers[topic]}
					onPress={submitAnswer}
				/>
			}
		>
			<Band
				label={t(`import.format.${topic}`)}
				value={
					questions.length > 1
						? t('import.share', { part: questionNumber, total: questions.length })
						: undefined
				}
			/>
			<View className="gap-1 border-b border-rule px-5 py-4">
				<Text variant="strong">{prompt}</Text>
				<Text variant="note" tone="muted" numberOfLines={3}>
					{[
						t('import.rowNumber', { row: formatInteger(row.rowNumber) }),
						getCell(row, settings.columns.note),
					]
						.filter(Boolean)
						.join(' · ')}
				</Text>
			</View>
			<ChoiceList
				label={prompt}
				options={listAnswers(question, settings.currency, localizer)}
				value={answers[topic]}
				onChange={(value) => setAnswers({ ...answers, [topic]: value })}
			/>
			<Footnote>{t('import.questions.hint')}</Footnote>
		</StepScreen>
	);
}
