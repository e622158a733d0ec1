import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { ErrorText } from '@/components/ui/error-text';
import { Icon } from '@/components/ui/icon';
import { LoadingState } from '@/components/ui/query-fallback';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useI18n } from '@/i18n/use-i18n';

import { ConflictChoice } from './conflict-choice';
import type { RestoreFlow } from './use-restore-flow';

type RestoreFlowScreenProps = { title: string; flow: RestoreFlow; children: ReactNode };

/** A screen whose content is replaced by a restore's progress or its conflict choice. */
export function RestoreFlowScreen({ title, flow, children }: RestoreFlowScreenProps): ReactElement {
	const { t } = useI18n();
	const { conflictingDocument, errorMessage } = flow;

	if (flow.isRunning) {
		// The key remounts the screen, so that the outcome is shown scrolled to the top.
		return (
			<Screen key="progress" title={title}>
				<LoadingState />
				<Text tone="muted" className="px-5 text-center">
					{t(
						conflictingDocument ? 'backup.restore.restoring' : 'backup.restore.checking'
					)}
				</Text>
			</Screen>
		);
	}

	const errorBanner = errorMessage !== undefined && (
		<View className="flex-row gap-3 border-b border-rule bg-band px-5 py-3">
			<Icon icon={CircleAlert} tone="over" />
			<ErrorText message={errorMessage} className="flex-1" />
		</View>
	);

	if (conflictingDocument) {
		return (
			<Screen title={t('backup.conflict.title')} onBack={flow.cancelRestore}>
				{errorBanner}
				<ConflictChoice
					document={conflictingDocument}
					onUseBackup={() => flow.confirmRestore(conflictingDocument)}
					onUsePhoneData={flow.keepPhoneData}
				/>
			</Screen>
		);
	}
	return (
		<Screen title={title}>
			{errorBanner}
			{children}
		</Screen>
	);
}
