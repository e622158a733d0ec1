import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Band } from '@/components/ui/band';
import { Button } from '@/components/ui/button';
import { Footnote } from '@/components/ui/footnote';
import { QueryFallback } from '@/components/ui/query-fallback';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { summarizeEntries, type EntrySummary } from '@/core/backup/entry-summary';
import type { ParsedDocument } from '@/db/document/parse-document';
import { useLedgerQuery } from '@/hooks/use-ledger';
import { useI18n } from '@/i18n/use-i18n';

import { useDateTimeFormatter } from '../backup/use-date-time-formatter';

function SummaryRows({
	summary: { entryCount, lastDay },
}: {
	summary: EntrySummary;
}): ReactElement {
	const { t, formatDay, formatInteger } = useI18n();
	return (
		<>
			<Row title={t('backup.conflict.entries')} value={formatInteger(entryCount)} />
			<Row
				title={t('backup.conflict.latestEntry')}
				value={lastDay ? formatDay(lastDay, 'medium') : t('backup.conflict.noEntry')}
			/>
		</>
	);
}

type ConflictChoiceProps = {
	document: ParsedDocument;
	onUseBackup: () => void;
	onUsePhoneData: () => void;
};

export function ConflictChoice({
	document,
	onUseBackup,
	onUsePhoneData,
}: ConflictChoiceProps): ReactElement {
	const { t } = useI18n();
	const formatDateTime = useDateTimeFormatter();
	const phoneSummary = useLedgerQuery(summarizeEntries);

	return (
		<>
			<Text className="px-5 pb-5 pt-2">{t('backup.conflict.intro')}</Text>
			<View testID="conflict-backup">
				<Band
					label={t('backup.title')}
					value={formatDateTime(document.summary.createdAt)}
				/>
				<SummaryRows summary={document.summary} />
				<Button
					label={t('backup.conflict.useBackup')}
					testID="conflict-use-backup"
					className="mx-5 mb-6 mt-4"
					onPress={onUseBackup}
				/>
			</View>
			<View testID="conflict-phone">
				<Band label={t('backup.restore.thisPhone')} />
				{phoneSummary.data ? (
					<SummaryRows summary={phoneSummary.data} />
				) : (
					<QueryFallback query={phoneSummary} />
				)}
				<Button
					variant="secondary"
					label={t('backup.usePhoneData')}
					testID="conflict-use-phone"
					className="mx-5 mb-2 mt-4"
					onPress={onUsePhoneData}
				/>
			</View>
			<Footnote>{t('backup.conflict.footnote')}</Footnote>
		</>
	);
}
