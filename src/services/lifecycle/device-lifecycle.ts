import { AppState } from 'react-native';

import type { Lifecycle } from './lifecycle';

export const deviceLifecycle: Lifecycle = {
	isForeground: () => AppState.currentState !== 'background',
	onChange(listener) {
		const subscription = AppState.addEventListener('change', (state) => {
			// iOS is `inactive` under a system prompt and on its way to either other state.
			if (state !== 'inactive') listener(state === 'active');
		});
		return () => subscription.remove();
	},
};
