import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { ChipGroup } from '@/components/forms/chip-group';
import { Band } from '@/components/ui/band';
import { EmptyState } from '@/components/ui/empty-state';
import { Footnote } from '@/components/ui/footnote';
import { VirtualList } from '@/components/ui/virtual-list';
import {
	isRowSelected,
	ROW_GROUPS,
	type GroupedRows,
	type ImportRow,
	type RowGroup,
} from '@/core/import/plan-import';
import { useI18n } from '@/i18n/use-i18n';

import { CheckboxRow, PreviewRow, type SelectRowsHandler } from './preview-row';

type PreviewListProps = {
	header: ReactElement;
	groups: GroupedRows;
	toggledRows: ReadonlySet<ImportRow>;
	onSelectRows: SelectRowsHandler;
};

/** The list lays out every item that it is given, so rows are handed to it a page at a time. */
const PAGE_ROW_COUNT = 500;

export function PreviewList({
	header,
	groups,
	toggledRows,
	onSelectRows,
}: PreviewListProps): ReactElement {
	const { t, formatInteger } = useI18n();
	const filledGroups = ROW_GROUPS.filter((name) => groups[name].length > 0);
	const [group, setGroup] = useState<RowGroup>(filledGroups[0] ?? 'counted');
	const [pageCount, setPageCount] = useState(1);
	const rows = groups[group];

	const groupHeader = (
		<>
			{filledGroups.length > 1 ? (
				<View className="pt-2">
					<ChipGroup
						label={t('import.preview.groups')}
						options={filledGroups.map((value) => ({
							value,
							label: `${t(`import.groups.${value}.label`)} · ${formatInteger(groups[value].length)}`,
						}))}
						value={group}
						onChange={setGroup}
					/>
				</View>
			) : (
				<Band
					label={t(`import.groups.${group}.label`)}
					value={formatInteger(rows.length)}
				/>
			)}
			<Footnote>{t(`import.groups.${group}.detail`)}</Footnote>
			<CheckboxRow
				title={t('import.preview.selectAll')}
				isChecked={rows.every((row) => isRowSelected(row, toggledRows))}
				onChange={(isSelected) => onSelectRows(rows, isSelected)}
			/>
		</>
	);

	return (
		<VirtualList
			data={rows.slice(0, pageCount * PAGE_ROW_COUNT)}
			keyExtractor={({ entry }) => String(entry.row.rowNumber)}
			renderItem={({ item }) => (
				<PreviewRow
					row={item}
					isSelected={isRowSelected(item, toggledRows)}
					onSelectRows={onSelectRows}
				/>
			)}
			onEndReached={() => {
				if (pageCount * PAGE_ROW_COUNT < rows.length) setPageCount(pageCount + 1);
			}}
			ListHeaderComponent={
				<>
					{header}
					{rows.length > 0 ? (
						groupHeader
					) : (
						<EmptyState message={t('import.preview.empty')} />
					)}
				</>
			}
		/>
	);
}
