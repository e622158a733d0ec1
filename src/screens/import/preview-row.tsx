import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { memo, type ReactElement } from 'react';

import { Icon } from '@/components/ui/icon';
import { Row, type RowProps } from '@/components/ui/row';
import { truncateText } from '@/core/csv/text-cell';
import type { ImportRow } from '@/core/import/plan-import';
import { useI18n, type Localizer } from '@/i18n/use-i18n';

export type SelectRowsHandler = (rows: readonly ImportRow[], isSelected: boolean) => void;

type CheckboxRowProps = RowProps & { isChecked: boolean; onChange: (isChecked: boolean) => void };
type PreviewRowProps = { row: ImportRow; isSelected: boolean; onSelectRows: SelectRowsHandler };

const MAX_TITLE_LENGTH = 60;

export function CheckboxRow({ isChecked, onChange, ...rowProps }: CheckboxRowProps): ReactElement {
	return (
		<Row
			{...rowProps}
			role="checkbox"
			aria-checked={isChecked}
			leading={
				<Icon
					icon={isChecked ? SquareCheck : Square}
					tone={isChecked ? 'accent' : 'muted'}
				/>
			}
			onPress={() => onChange(!isChecked)}
		/>
	);
}

function describeMatch(
	{ match, possibleBill }: ImportRow,
	{ t, formatDay, formatMoney }: Localizer
): string | undefined {
	if (!match)
		return possibleBill && t('import.preview.possibleBillPart', { name: possibleBill.note });
	return t(`import.matches.${match.type}`, {
		name: match.note,
		date: formatDay(match.day, 'short'),
		amount: formatMoney(match.amount, match.currency),
	});
}

export const PreviewRow = memo(function PreviewRow({
	row,
	isSelected,
	onSelectRows,
}: PreviewRowProps): ReactElement {
	const localizer = useI18n();
	const { t, formatDay, formatMoney } = localizer;
	const { day, kind, amount, currency, note, categoryName } = row.entry;
	const isIncoming = kind !== 'expense';
	const matchText = describeMatch(row, localizer);
	const details = [formatDay(day, 'medium'), matchText ?? (note && categoryName)];
	return (
		<CheckboxRow
			variant="amount"
			testID="import-row"
			title={
				truncateText(note, MAX_TITLE_LENGTH) || categoryName || t(`common.kinds.${kind}`)
			}
			subtitle={details.filter(Boolean).join(matchText ? '\n' : ' · ')}
			value={formatMoney(amount, currency, { signed: isIncoming })}
			valueTone={isIncoming ? 'accent' : 'ink'}
			isChecked={isSelected}
			onChange={(isChecked) => onSelectRows([row], isChecked)}
		/>
	);
});
