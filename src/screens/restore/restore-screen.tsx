import type { ReactElement } from 'react';

import { Band } from '@/components/ui/band';
import { useI18n } from '@/i18n/use-i18n';

import { CloudCopyList } from './cloud-copy-list';
import { RestoreFileRow } from './restore-file-row';
import { RestoreFlowScreen } from './restore-flow-screen';
import { useRestoreFlow } from './use-restore-flow';

export function RestoreScreen(): ReactElement {
	const { t } = useI18n();
	const flow = useRestoreFlow();
	return (
		<RestoreFlowScreen title={t('backup.restore.listTitle')} flow={flow}>
			<CloudCopyList onSelect={flow.selectCopy} />
			<Band label={t('backup.restore.file')} />
			<RestoreFileRow onPress={flow.selectFile} />
		</RestoreFlowScreen>
	);
}
