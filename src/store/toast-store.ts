import { createStore, type StoreApi } from 'zustand/vanilla';

export type Toast = { message: string; onUndo?: () => Promise<unknown> };

export type ToastStore = StoreApi<{ toast: Toast | undefined }> & {
	/** Replaces the visible toast. */
	showToast(toast: Toast): void;
	hideToast(): void;
};

export function createToastStore(): ToastStore {
	const store = createStore<{ toast: Toast | undefined }>(() => ({ toast: undefined }));
	return {
		...store,
		showToast: (toast) => store.setState({ toast }),
		hideToast: () => store.setState({ toast: undefined }),
	};
}
