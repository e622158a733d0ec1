import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { Row } from '@/components/ui/row';
import { VirtualList } from '@/components/ui/virtual-list';
import type { SkippedRow } from '@/core/csv/statement';
import { cleanText, truncateText } from '@/core/csv/text-cell';
import { useI18n } from '@/i18n/use-i18n';

import { StepScreen } from './step-screen';

const MAX_EXCERPT_LENGTH = 120;

function SkippedRowItem({ row, reason }: SkippedRow): ReactElement {
	const { t, formatInteger } = useI18n();
	const excerpt = truncateText(
		cleanText(row.cells.filter(Boolean).join(' · ')),
		MAX_EXCERPT_LENGTH
	);
	return (
		<Row
			title={`${t('import.rowNumber', { row: formatInteger(row.rowNumber) })} · ${t(`import.skipReasons.${reason}`)}`}
			subtitle={excerpt}
		/>
	);
}

export function SkippedStep({
	rows,
	onBack,
}: {
	rows: SkippedRow[];
	onBack: () => void;
}): ReactElement {
	const { t } = useI18n();
	return (
		<StepScreen title={t('import.skippedRows')} onBack={onBack} scrollable={false}>
			<VirtualList
				data={rows}
				keyExtractor={({ row }) => String(row.rowNumber)}
				renderItem={({ item }) => <SkippedRowItem {...item} />}
				// The rows are not controls, so a keyboard user scrolls the list itself.
				tabIndex={Platform.OS === 'web' ? 0 : undefined}
			/>
		</StepScreen>
	);
}
