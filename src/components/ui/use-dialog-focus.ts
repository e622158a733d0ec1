import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useRef, useState, type RefObject } from 'react';
import { Platform, type View } from 'react-native';

const IS_WEB = Platform.OS === 'web';

function wrapTabKey(event: KeyboardEvent, dialog: HTMLElement): void {
	const controls = [...dialog.querySelectorAll<HTMLElement>('button, input, [tabindex="0"]')];
	if (event.shiftKey) controls.reverse();
	if (document.activeElement !== controls.at(-1) && document.activeElement !== dialog) return;
	event.preventDefault();
	controls[0]?.focus();
}

/** In a browser: takes focus, keeps Tab inside, closes on Escape and returns focus. Phones do this natively. */
export function useDialogFocus(onEscape: () => void): RefObject<View | null> {
	const dialogRef = useRef<View & HTMLElement>(null);
	const [opener] = useState(() =>
		IS_WEB ? (document.activeElement as HTMLElement | null) : null
	);

	useEffect(() => {
		if (!IS_WEB) return undefined;
		if (!dialogRef.current?.contains(document.activeElement))
			dialogRef.current?.focus({ preventScroll: true });
		return () => opener?.focus({ preventScroll: true });
	}, [opener]);

	useFocusEffect(
		useCallback(() => {
			if (!IS_WEB) return undefined;
			function handleKeyDown(event: KeyboardEvent): void {
				if (event.key === 'Escape') onEscape();
				if (event.key === 'Tab' && dialogRef.current) wrapTabKey(event, dialogRef.current);
			}
			// Text inputs stop key events from bubbling.
			document.addEventListener('keydown', handleKeyDown, { capture: true });
			return () => document.removeEventListener('keydown', handleKeyDown, { capture: true });
		}, [onEscape])
	);
	return dialogRef;
}
