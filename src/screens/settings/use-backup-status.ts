import { useStore } from 'zustand';

import { useApp } from '@/hooks/use-app';

import { useDamageMessage } from '../recovery/use-damage-message';

export function useBackupStatus(): 'off' | 'notConnected' | 'paused' | 'waiting' | 'current' {
	const { backup, preferences } = useApp();
	const { isConnected, lastCopy, pause } = useStore(backup);
	const isEnabled = useStore(preferences, (state) => state.backupEnabled);
	const damageMessage = useDamageMessage();
	const pauseReason = isConnected === false ? 'notConnected' : pause?.reason;

	if (damageMessage) return 'paused';
	if (!isEnabled) return 'off';
	if (pauseReason === 'notConnected' && !lastCopy) return 'notConnected';
	if (pauseReason) return 'paused';
	return lastCopy ? 'current' : 'waiting';
}
