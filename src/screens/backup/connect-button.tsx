import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { ErrorText } from '@/components/ui/error-text';
import { useApp } from '@/hooks/use-app';

import { useBackupAction } from './use-backup-action';

type ConnectButtonProps = { label: string; variant?: 'primary' | 'plain'; onFinished: () => void };

export function ConnectButton({ onFinished, ...buttonProps }: ConnectButtonProps): ReactElement {
	const { backup } = useApp();
	const { runAction, isRunning, errorMessage } = useBackupAction();
	return (
		<>
			<Button
				{...buttonProps}
				testID="backup-connect"
				disabled={isRunning}
				onPress={() => runAction(() => backup.connectAccount().then(onFinished))}
			/>
			<ErrorText message={errorMessage} className="text-center" />
		</>
	);
}
