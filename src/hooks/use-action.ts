import { useRef, useState } from 'react';

import { getChangeErrorMessage } from '@/i18n/labels';
import { useI18n } from '@/i18n/use-i18n';

type ActionState = {
	/** Ignores a call made while another is running, so a double tap acts once. */
	runAction: (action: () => Promise<unknown>) => void;
	isRunning: boolean;
	/** Why the last action was rejected. */
	errorMessage: string | undefined;
	clearError: () => void;
};

export function useAction(
	getErrorMessage: typeof getChangeErrorMessage = getChangeErrorMessage
): ActionState {
	const localizer = useI18n();
	const isLocked = useRef(false);
	const [isRunning, setIsRunning] = useState(false);
	const [errorMessage, setErrorMessage] = useState<string>();

	function runAction(action: () => Promise<unknown>): void {
		if (isLocked.current) return;
		isLocked.current = true;
		setIsRunning(true);
		setErrorMessage(undefined);
		action()
			.catch((error: unknown) => setErrorMessage(getErrorMessage(error, localizer)))
			.finally(() => {
				isLocked.current = false;
				setIsRunning(false);
			});
	}

	return { runAction, isRunning, errorMessage, clearError: () => setErrorMessage(undefined) };
}
