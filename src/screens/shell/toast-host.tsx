import { useSegments } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { useApp } from '@/hooks/use-app';
import { getChangeErrorMessage } from '@/i18n/labels';
import { useI18n } from '@/i18n/use-i18n';
import { getTextColumnStyle } from '@/theme/text-column';

const TOAST_DURATION_MS = 8000;
/** Clears the tab bar with its add button, and a form's footer. */
const BOTTOM_OFFSET = 80;

export function ToastHost(): ReactElement | null {
	const { toasts } = useApp();
	const localizer = useI18n();
	const insets = useSafeAreaInsets();
	const toast = useStore(toasts, (state) => state.toast);
	const isSheetOpen = useSegments().some((segment) => segment === '(sheets)');
	useAnnouncement(toast?.message);

	useEffect(() => {
		if (!toast) return undefined;
		const timeout = setTimeout(toasts.hideToast, TOAST_DURATION_MS);
		return () => clearTimeout(timeout);
	}, [toasts, toast]);

	function undoChange(): void {
		toasts.hideToast();
		toast
			?.onUndo?.()
			.catch((error: unknown) =>
				toasts.showToast({ message: getChangeErrorMessage(error, localizer) })
			);
	}

	if (!toast || isSheetOpen) return null;
	return (
		<View
			role="status"
			testID="toast"
			className="absolute inset-x-3 min-h-12 flex-row flex-wrap items-center rounded-button bg-ink pl-4 pr-1"
			style={{ bottom: insets.bottom + BOTTOM_OFFSET }}
		>
			<Text
				tone="ground"
				className="min-w-0 py-3 pr-3"
				style={getTextColumnStyle(toast.message)}
			>
				{toast.message}
			</Text>
			{toast.onUndo && (
				<Pressable
					role="button"
					onPress={undoChange}
					className="ml-auto min-h-11 justify-center px-3 active:opacity-60"
				>
					<Text variant="strong" tone="ground">
						{localizer.t('common.undo')}
					</Text>
				</Pressable>
			)}
		</View>
	);
}
