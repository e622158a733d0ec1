import Lock from 'lucide-react-native/icons/lock';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Band } from '@/components/ui/band';
import { Button } from '@/components/ui/button';
import { ErrorText } from '@/components/ui/error-text';
import { Footnote } from '@/components/ui/footnote';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { RuleError } from '@/core/rule-error';
import { useAction } from '@/hooks/use-action';
import { useAllowances } from '@/hooks/use-allowances';
import { useApp } from '@/hooks/use-app';
import { openPremium, usePremiumGate } from '@/hooks/use-premium-gate';
import { useI18n, type Localizer } from '@/i18n/use-i18n';
import type { DocumentFormat } from '@/services/documents/document-service';

function getExportErrorMessage(error: unknown, { t }: Localizer): string {
	const isDamaged = error instanceof RuleError && error.code === 'monthDamaged';
	return t(isDamaged ? 'backup.export.damaged' : 'backup.export.failed');
}

function ExportSection({ format }: { format: DocumentFormat }): ReactElement {
	const { t } = useI18n();
	const { backup } = useApp();
	const { canExport } = useAllowances();
	const requirePremium = usePremiumGate();
	const { runAction, isRunning, errorMessage } = useAction(getExportErrorMessage);

	const exportRecords = (): void => runAction(() => backup.exportRecords(format));

	return (
		<>
			<Band label={t(`backup.export.${format}.band`)} />
			<View className="gap-4 px-5 pb-6 pt-4">
				<Text>{t(`backup.export.${format}.detail`)}</Text>
				<Button
					variant={format === 'json' ? 'primary' : 'secondary'}
					icon={canExport ? Share : Lock}
					label={t(
						isRunning ? 'backup.export.preparing' : `backup.export.${format}.action`
					)}
					testID={`export-${format}`}
					disabled={isRunning}
					onPress={
						canExport ? exportRecords : () => requirePremium('export', exportRecords)
					}
				/>
				<ErrorText message={errorMessage} />
			</View>
		</>
	);
}

export function ExportScreen(): ReactElement {
	const { t } = useI18n();
	const { canExport } = useAllowances();
	return (
		<Screen title={t('backup.export.title')}>
			{!canExport && (
				<Notice
					icon={Lock}
					message={t('backup.export.unlockDetail')}
					action={{
						label: t('backup.export.unlock'),
						onPress: () => openPremium('export'),
					}}
				/>
			)}
			<ExportSection format="json" />
			<ExportSection format="csv" />
			<Footnote>{t('backup.export.footnote')}</Footnote>
		</Screen>
	);
}
