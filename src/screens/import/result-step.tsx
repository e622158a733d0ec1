import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FormFooter } from '@/components/forms/form-footer';
import { Button } from '@/components/ui/button';
import { closeScreen } from '@/components/ui/close-screen';
import { Footnote } from '@/components/ui/footnote';
import { IconDisc } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/components/ui/use-announcement';
import type { ImportBatch } from '@/core/import/build-batch';
import { countPlannedRows } from '@/core/import/plan-import';
import { useAction } from '@/hooks/use-action';
import { useAllowances } from '@/hooks/use-allowances';
import { useI18n } from '@/i18n/use-i18n';

import type { StepProps } from './step-screen';

export function ResultStep({
	session,
	preview,
	batch,
}: StepProps & { batch: ImportBatch }): ReactElement {
	const { t, formatInteger, formatDay } = useI18n();
	const { historyFirstDay } = useAllowances();
	const { runAction, isRunning, errorMessage } = useAction();
	const transactions = [...batch.transactionsByMonth.values()].flat();
	const historyOnlyCount = transactions.filter(({ historyOnly }) => historyOnly).length;
	const headline = t('import.result.headline', {
		count: transactions.length,
		total: formatInteger(transactions.length),
	});
	useAnnouncement(headline);

	const counts = [
		{ title: t('import.result.counted'), count: transactions.length - historyOnlyCount },
		{ title: t('import.groups.historyOnly.label'), count: historyOnlyCount },
		{
			title: t('import.result.unselected'),
			count: countPlannedRows(preview.plan) - transactions.length,
		},
		{ title: t('import.skippedRows'), count: preview.plan.skippedRows.length },
		{ title: t('import.result.categories'), count: batch.categories.length },
	];

	return (
		<Screen
			title={t('import.title')}
			footer={
				<FormFooter
					label={t('import.result.done')}
					error={errorMessage}
					disabled={isRunning}
					onPress={closeScreen}
				/>
			}
		>
			<View className="items-center gap-3 border-b border-rule px-5 py-8">
				<IconDisc icon={Check} />
				<Text variant="title" role="status" className="max-w-full text-center">
					{headline}
				</Text>
				<Button
					variant="plain"
					label={t('common.undo')}
					disabled={isRunning}
					onPress={() => runAction(session.undoSavedImport)}
				/>
			</View>
			{counts
				.filter(({ count }) => count > 0)
				.map(({ title, count }) => (
					<Row key={title} title={title} value={formatInteger(count)} />
				))}
			{historyFirstDay !== undefined &&
				transactions.some(({ day }) => day < historyFirstDay) && (
					<Footnote>
						{t('import.result.historyLimit', {
							date: formatDay(historyFirstDay, 'medium'),
						})}
					</Footnote>
				)}
		</Screen>
	);
}
