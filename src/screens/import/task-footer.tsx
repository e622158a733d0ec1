import X from 'lucide-react-native/icons/x';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { FormFooter } from '@/components/forms/form-footer';
import { IconButton } from '@/components/ui/button';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { useI18n } from '@/i18n/use-i18n';
import type { TaskRunner } from '@/store/import/task-runner';

type TaskFooterProps = ComponentProps<typeof FormFooter> & {
	tasks: TaskRunner;
	activity: 'reading' | 'saving';
};

/** A step's main button, replaced by a progress bar while its task runs. */
export function TaskFooter({ tasks, activity, ...footerProps }: TaskFooterProps): ReactElement {
	const { t, formatPercent } = useI18n();
	const percent = useStore(tasks, (state) => state.percent);
	const label = t(`import.progress.${activity}`);
	useAnnouncement(percent === undefined ? undefined : label);

	if (percent === undefined) return <FormFooter testID="import-next" {...footerProps} />;
	return (
		<View className="min-h-17 flex-row items-center gap-3 px-5 py-2.5">
			<View className="flex-1 gap-2">
				<Text variant="note">{`${label} · ${formatPercent(percent / 100)}`}</Text>
				<ProgressBar label={label} ratio={percent / 100} />
			</View>
			{activity === 'reading' && (
				<IconButton icon={X} label={t('common.cancel')} onPress={tasks.cancelTask} />
			)}
		</View>
	);
}
