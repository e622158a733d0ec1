import { useStore } from 'zustand';

import { useApp } from '@/hooks/use-app';
import type { PauseReason } from '@/store/backup/backup-state';

import { useDamageMessage } from '../recovery/use-damage-message';

export function usePauseReason(): PauseReason | undefined {
	return useStore(useApp().backup, ({ isConnected, pause }) =>
		isConnected === false ? 'notConnected' : pause?.reason
	);
}

export function useBackupStatus(): 'off' | 'notConnected' | 'paused' | 'waiting' | 'current' {
	const { backup, preferences } = useApp();
	const lastCopy = useStore(backup, (state) => state.lastCopy);
	const isEnabled = useStore(preferences, (state) => state.backupEnabled);
	const damageMessage = useDamageMessage();
	const pauseReason = usePauseReason();

	if (damageMessage) return 'paused';
	if (!isEnabled) return 'off';
	if (pauseReason === 'notConnected' && !lastCopy) return 'notConnected';
	if (pauseReason) return 'paused';
	return lastCopy ? 'current' : 'waiting';
}
