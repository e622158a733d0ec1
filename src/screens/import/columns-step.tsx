import { useMemo, useState, type ReactElement } from 'react';

import type { Option } from '@/components/forms/choice-list';
import { CurrencyRow } from '@/components/forms/currency-picker';
import { SelectRow } from '@/components/forms/select-row';
import { Band } from '@/components/ui/band';
import { Footnote } from '@/components/ui/footnote';
import { listUsedCurrencies } from '@/core/conversion';
import { DATE_ORDERS } from '@/core/csv/date-cell';
import type { StatementSettings } from '@/core/csv/statement';
import { assignColumn, sampleColumns, type ColumnSample } from '@/core/csv/table';
import { truncateText } from '@/core/csv/text-cell';
import { useAction } from '@/hooks/use-action';
import { useHead } from '@/hooks/use-ledger';
import { useI18n, type Localizer } from '@/i18n/use-i18n';

import { DECIMAL_MARK_NAMES, listSignOptions } from './format-options';
import { getReadErrorMessage } from './read-error-message';
import { StepScreen, type StepProps } from './step-screen';
import { TaskFooter } from './task-footer';

const EDITABLE_ROLES = [
	'date',
	'amount',
	'debit',
	'credit',
	'direction',
	'note',
	'memo',
	'category',
	'currency',
] as const;
const EXAMPLE_COUNT = 3;
const MAX_EXAMPLE_LENGTH = 60;

function listColumnOptions(
	columns: readonly ColumnSample[],
	{ t }: Localizer
): Option<number | undefined>[] {
	const options = columns
		.filter(({ name, cells }) => name !== '' || cells.length > 0)
		.map(({ index, name, cells }) => ({
			value: index,
			label:
				truncateText(name, MAX_EXAMPLE_LENGTH) ||
				t('import.columns.unnamed', { number: index + 1 }),
			description: truncateText(
				[...new Set(cells)].slice(0, EXAMPLE_COUNT).join(' · '),
				MAX_EXAMPLE_LENGTH
			),
		}));
	return [...options, { value: undefined, label: t('import.columns.none') }];
}

export function ColumnsStep({
	session,
	preview,
	onBack,
}: StepProps & { onBack: () => void }): ReactElement {
	const localizer = useI18n();
	const { t } = localizer;
	const head = useHead();
	const { runAction, errorMessage } = useAction(getReadErrorMessage);
	const [changes, setChanges] = useState<Partial<StatementSettings>>({});
	const settings = { ...preview.statement.settings, ...changes };
	const columns = useMemo(() => sampleColumns(preview.table), [preview.table]);
	const columnOptions = listColumnOptions(columns, localizer);

	async function applyChanges(): Promise<void> {
		if (Object.keys(changes).length > 0) await session.changeSettings(changes);
		onBack();
	}

	async function discardChanges(): Promise<void> {
		await session.tasks.cancelTask();
		onBack();
	}

	return (
		<StepScreen
			title={t('import.columns.title')}
			onBack={discardChanges}
			footer={
				<TaskFooter
					tasks={session.tasks}
					activity="reading"
					label={t('import.columns.apply')}
					error={errorMessage}
					onPress={() => runAction(applyChanges)}
				/>
			}
		>
			<Band label={t('import.columns.band')} />
			{EDITABLE_ROLES.map((role) => (
				<SelectRow
					key={role}
					label={t(`import.roles.${role}`)}
					options={columnOptions}
					value={settings.columns[role]}
					onChange={(index) =>
						setChanges({
							...changes,
							columns: assignColumn(settings.columns, role, index),
						})
					}
				/>
			))}
			<Footnote>{t('import.columns.hint')}</Footnote>
			<Band label={t('import.format.band')} />
			<SelectRow
				label={t('import.format.dateOrder')}
				options={DATE_ORDERS.map((value) => ({
					value,
					label: t(`import.dateOrders.${value}`),
				}))}
				value={settings.dateOrder}
				onChange={(dateOrder) => setChanges({ ...changes, dateOrder })}
			/>
			<SelectRow
				label={t('import.format.decimalMark')}
				options={DECIMAL_MARK_NAMES.map(({ value, name }) => ({
					value,
					label: t(`import.decimalMarks.${name}`),
				}))}
				value={settings.decimalMark}
				onChange={(decimalMark) => setChanges({ ...changes, decimalMark })}
			/>
			{settings.columns.amount !== undefined && (
				<SelectRow
					label={t('import.format.sign')}
					options={listSignOptions(t)}
					value={settings.sign}
					onChange={(sign) => setChanges({ ...changes, sign })}
				/>
			)}
			{settings.columns.currency === undefined && (
				<CurrencyRow
					label={t('import.format.currency')}
					usedCurrencies={listUsedCurrencies(head)}
					value={settings.currency}
					onChange={(currency) => setChanges({ ...changes, currency })}
				/>
			)}
		</StepScreen>
	);
}
