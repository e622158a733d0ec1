import { CsvError, MAX_FILE_MEGABYTES, MAX_ROW_COUNT } from '@/core/csv/csv-error';
import type { Localizer } from '@/i18n/use-i18n';

export function getReadErrorMessage(error: unknown, { t, formatInteger }: Localizer): string {
	if (!(error instanceof CsvError)) return t('import.readFailed');
	return t(`import.refusals.${error.code}`, {
		row: formatInteger(error.rowNumber ?? 1),
		maxRows: formatInteger(MAX_ROW_COUNT),
		maxMegabytes: MAX_FILE_MEGABYTES,
	});
}
