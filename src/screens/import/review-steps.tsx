import { useMemo, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { listUnratedCurrencies, type ImportSelection } from '@/core/import/build-batch';
import { listSelectedEntries } from '@/core/import/plan-import';
import { useAction } from '@/hooks/use-action';
import { useHead } from '@/hooks/use-ledger';
import { useI18n } from '@/i18n/use-i18n';

import { ColumnsStep } from './columns-step';
import { PreviewList } from './preview-list';
import { PreviewSummary } from './preview-summary';
import { RatesStep } from './rates-step';
import { SkippedStep } from './skipped-step';
import { StepScreen, type StepProps } from './step-screen';
import { TaskFooter } from './task-footer';
import { useCategoryOffer } from './use-category-offer';

/** The preview, and the steps that open from it. */
export function ReviewSteps({ session, preview }: StepProps): ReactElement {
	const { t, formatInteger } = useI18n();
	const { mainCurrency } = useHead().settings;
	const { runAction, errorMessage } = useAction();
	const [step, setStep] = useState<'preview' | 'columns' | 'skipped' | 'rates'>('preview');
	const toggledRows = useStore(session, (state) => state.toggledRows);
	const { groups, skippedRows } = preview.plan;
	const rows = useMemo(() => Object.values(groups).flat(), [groups]);
	const entries = useMemo(() => listSelectedEntries(rows, toggledRows), [rows, toggledRows]);
	const unratedCurrencies = useMemo(
		() => listUnratedCurrencies(entries, mainCurrency),
		[entries, mainCurrency]
	);
	const categoryOffer = useCategoryOffer(entries);

	const showPreview = (): void => setStep('preview');
	const needsRates = unratedCurrencies.length > 0;
	const submitLabel =
		entries.length === 0
			? t('import.preview.nothingSelected')
			: t('import.preview.submit', {
					count: entries.length,
					total: formatInteger(entries.length),
				});

	function saveImport(ratesToMain: ImportSelection['ratesToMain']): Promise<void> {
		const newCategoryNames = categoryOffer.isAccepted ? categoryOffer.names : [];
		return session.saveImport({ entries, ratesToMain, newCategoryNames });
	}

	if (step === 'columns')
		return <ColumnsStep session={session} preview={preview} onBack={showPreview} />;
	if (step === 'skipped') return <SkippedStep rows={skippedRows} onBack={showPreview} />;
	if (step === 'rates') {
		return (
			<RatesStep
				tasks={session.tasks}
				currencies={unratedCurrencies}
				submitLabel={submitLabel}
				onSubmit={saveImport}
				onBack={showPreview}
			/>
		);
	}
	return (
		<StepScreen
			title={t('import.preview.title')}
			onBack={session.closeFile}
			scrollable={false}
			footer={
				<TaskFooter
					tasks={session.tasks}
					activity="saving"
					label={needsRates ? t('common.continue') : submitLabel}
					error={errorMessage}
					disabled={entries.length === 0}
					onPress={() =>
						needsRates ? setStep('rates') : runAction(() => saveImport({}))
					}
				/>
			}
		>
			<PreviewList
				groups={groups}
				toggledRows={toggledRows}
				onSelectRows={session.selectRows}
				header={
					<PreviewSummary
						preview={preview}
						entries={entries}
						categoryOffer={categoryOffer}
						onOpenStep={setStep}
					/>
				}
			/>
		</StepScreen>
	);
}
