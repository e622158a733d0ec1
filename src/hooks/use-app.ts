import { createContext, use } from 'react';

import type { App } from '@/store/app';

export const AppContext = createContext<App | undefined>(undefined);

/** Subscribe to one of its stores with zustand's `useStore`. */
export function useApp(): App {
	const app = use(AppContext);
	if (!app) throw new Error('useApp requires an AppContext provider');
	return app;
}
