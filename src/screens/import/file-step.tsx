import CopyCheck from 'lucide-react-native/icons/copy-check';
import Landmark from 'lucide-react-native/icons/landmark';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';

import { Footnote } from '@/components/ui/footnote';
import { IconDisc } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { MAX_FILE_MEGABYTES, MAX_ROW_COUNT } from '@/core/csv/csv-error';
import { useAction } from '@/hooks/use-action';
import { useI18n } from '@/i18n/use-i18n';
import type { ImportSession } from '@/store/import/import-session';

import { getReadErrorMessage } from './read-error-message';
import { TaskFooter } from './task-footer';

const INTRO_ROWS = [
	{ key: 'source', icon: Landmark },
	{ key: 'preview', icon: ListChecks },
	{ key: 'duplicates', icon: CopyCheck },
] as const;

export function FileStep({ session }: { session: ImportSession }): ReactElement {
	const { t, formatInteger } = useI18n();
	const { runAction, errorMessage } = useAction(getReadErrorMessage);
	return (
		<Screen
			title={t('import.title')}
			footer={
				<TaskFooter
					tasks={session.tasks}
					activity="reading"
					label={t('import.chooseFile')}
					error={errorMessage}
					onPress={() => runAction(session.chooseFile)}
				/>
			}
		>
			{INTRO_ROWS.map(({ key, icon }) => (
				<Row
					key={key}
					leading={<IconDisc icon={icon} />}
					title={t(`import.intro.${key}.title`)}
					subtitle={t(`import.intro.${key}.detail`)}
				/>
			))}
			<Footnote>
				{t('import.intro.limits', {
					maxRows: formatInteger(MAX_ROW_COUNT),
					maxMegabytes: MAX_FILE_MEGABYTES,
				})}
			</Footnote>
		</Screen>
	);
}
