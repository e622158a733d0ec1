import { router, useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';
import { Keyboard } from 'react-native';

import { useApp } from './use-app';

export const PREMIUM_REASONS = [
	'recurringItems',
	'categories',
	'history',
	'prices',
	'export',
	'widgets',
] as const;

export type PremiumReason = (typeof PREMIUM_REASONS)[number];

/** Given a reason, the premium screen names it and goes back after a purchase. */
export function openPremium(reason: PremiumReason): void {
	Keyboard.dismiss();
	router.push({ pathname: '/premium', params: { reason } });
}

/**
 * Returns a function that opens the premium screen over the caller, whose draft stays mounted,
 * and runs `onUnlocked` when the user comes back with premium.
 */
export function usePremiumGate(): (reason: PremiumReason, onUnlocked: () => void) => void {
	const { entitlement } = useApp();
	const pendingAction = useRef<() => void>(undefined);

	useFocusEffect(
		useCallback(() => {
			const action = pendingAction.current;
			pendingAction.current = undefined;
			if (entitlement.getState().entitlement?.premium) action?.();
		}, [entitlement])
	);

	return (reason, onUnlocked) => {
		pendingAction.current = onUnlocked;
		openPremium(reason);
	};
}
