import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactElement } from 'react';

import { LinkRow } from '@/components/ui/row';
import { useI18n } from '@/i18n/use-i18n';

export function RestoreFileRow({ onPress }: { onPress: () => void }): ReactElement {
	const { t } = useI18n();
	return (
		<LinkRow
			icon={FileUp}
			title={t('backup.restore.fromFile')}
			subtitle={t('backup.restore.fromFileDetail')}
			testID="restore-file"
			onPress={onPress}
		/>
	);
}
