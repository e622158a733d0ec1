import Columns3 from 'lucide-react-native/icons/columns-3';
import ListX from 'lucide-react-native/icons/list-x';
import Tags from 'lucide-react-native/icons/tags';
import type { ReactElement } from 'react';

import { SwitchRow } from '@/components/forms/switch-row';
import { Band } from '@/components/ui/band';
import { Footnote } from '@/components/ui/footnote';
import { LinkRow, Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import type { Direction } from '@/core/csv/keywords';
import { sumEntries, type StatementEntry } from '@/core/csv/statement';
import { truncateText } from '@/core/csv/text-cell';
import { countPlannedRows } from '@/core/import/plan-import';
import { useI18n } from '@/i18n/use-i18n';
import type { ImportPreview } from '@/store/import/import-session';

import type { CategoryOffer } from './use-category-offer';

type PreviewSummaryProps = {
	preview: ImportPreview;
	/** The selected entries. */
	entries: readonly StatementEntry[];
	categoryOffer: CategoryOffer;
	onOpenStep: (step: 'columns' | 'skipped') => void;
};

const MAX_NAME_LIST_LENGTH = 120;

export function PreviewSummary({
	preview,
	entries,
	categoryOffer,
	onOpenStep,
}: PreviewSummaryProps): ReactElement {
	const { t, formatMoney, formatInteger } = useI18n();
	const totals = sumEntries(entries);
	const skippedCount = preview.plan.skippedRows.length;
	const { names, excessCount, isAccepted, setAccepted } = categoryOffer;

	/** One line for each currency. */
	function formatTotal(direction: Direction): string {
		const lines = totals
			.filter((total) => total[direction] > 0)
			.map((total) => formatMoney(total[direction], total.currency));
		return (
			lines.join('\n') ||
			formatMoney(0, totals[0]?.currency ?? preview.statement.settings.currency)
		);
	}

	return (
		<>
			<Text
				variant="note"
				tone="muted"
				numberOfLines={1}
				ellipsizeMode="middle"
				className="px-5 pb-3"
			>
				{preview.fileName}
			</Text>
			<Band
				label={t('import.preview.selected')}
				value={t('import.share', {
					part: formatInteger(entries.length),
					total: formatInteger(countPlannedRows(preview.plan)),
				})}
			/>
			<Row
				variant="total"
				testID="import-out"
				title={t('import.moneyOut')}
				value={formatTotal('out')}
			/>
			<Row
				variant="total"
				testID="import-in"
				title={t('import.moneyIn')}
				value={formatTotal('in')}
			/>
			<LinkRow
				icon={Columns3}
				title={t('import.columns.title')}
				onPress={() => onOpenStep('columns')}
			/>
			{skippedCount > 0 && (
				<LinkRow
					icon={ListX}
					title={t('import.skippedRows')}
					value={formatInteger(skippedCount)}
					onPress={() => onOpenStep('skipped')}
				/>
			)}
			{names.length > 0 && (
				<SwitchRow
					icon={Tags}
					title={t('import.preview.addCategories', { count: names.length })}
					subtitle={truncateText(names.join(', '), MAX_NAME_LIST_LENGTH)}
					value={isAccepted}
					onChange={setAccepted}
				/>
			)}
			{excessCount > 0 && (
				<Footnote>{t('import.preview.excessCategories', { count: excessCount })}</Footnote>
			)}
		</>
	);
}
