/** The choices that the questions and the column settings share. */
import type { TFunction } from 'i18next';

import type { Option } from '@/components/forms/choice-list';
import type { Direction } from '@/core/csv/keywords';

export const DECIMAL_MARK_NAMES = [
	{ value: '.', name: 'dot' },
	{ value: ',', name: 'comma' },
] as const;

export function listSignOptions(t: TFunction): Option<Direction>[] {
	return [
		{ value: 'out', label: t('import.moneyOut') },
		{ value: 'in', label: t('import.moneyIn') },
	];
}
