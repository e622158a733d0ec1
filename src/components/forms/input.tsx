import {
	use,
	useEffect,
	useImperativeHandle,
	useRef,
	useState,
	type ReactElement,
	type ReactNode,
	type Ref,
} from 'react';
import { Platform, TextInput, View, type TextInputProps } from 'react-native';

import { usePalette } from '@/theme/use-palette';

import { SheetOpeningContext } from '../ui/sheet-context';

export type InputHandle = { focus: () => void };

export type InputProps = Omit<TextInputProps, 'onFocus' | 'onBlur'> & {
	'aria-label': string;
	hasError?: boolean;
	leading?: ReactNode;
	trailing?: ReactNode;
	ref?: Ref<InputHandle>;
};

const IS_WEB = Platform.OS === 'web';

function getBorderClass(hasError: boolean, isFocused: boolean): string {
	if (hasError) return 'border-over';
	return isFocused ? 'border-accent' : 'border-rule';
}

/** The one text input, in its filled box. */
export function Input({
	hasError = false,
	leading,
	trailing,
	autoFocus,
	className = 'font-regular text-input',
	ref,
	...props
}: InputProps): ReactElement {
	const palette = usePalette();
	const inputRef = useRef<TextInput & HTMLInputElement>(null);
	const [isFocused, setIsFocused] = useState(false);
	useImperativeHandle(ref, () => ({ focus: () => inputRef.current?.focus() }), []);

	// KeyboardAwareScrollView measures an input on focus. In a sheet that is still below the
	// keyboard it would scroll the input out of view.
	const isSheetOpening = use(SheetOpeningContext);
	const shouldFocus = autoFocus && (IS_WEB || !isSheetOpening);

	// A browser's own autofocus scrolls a sheet that is still sliding in.
	useEffect(() => {
		if (shouldFocus) inputRef.current?.focus({ preventScroll: true });
	}, [shouldFocus]);

	return (
		<View
			className={`flex-row flex-wrap items-center gap-x-2 rounded-field border bg-band px-3.5 ${getBorderClass(hasError, isFocused)}`}
		>
			{leading}
			<TextInput
				{...props}
				ref={inputRef}
				aria-invalid={hasError}
				autoFocus={shouldFocus && !IS_WEB}
				placeholderTextColor={palette.muted}
				cursorColor={palette.accent}
				selectionColor={Platform.select({ ios: palette.accent })}
				onFocus={() => setIsFocused(true)}
				onBlur={() => setIsFocused(false)}
				className={`min-h-12 min-w-[45%] flex-1 px-0 py-2 text-ink web:text-ellipsis web:outline-none ${className}`}
			/>
			{trailing}
		</View>
	);
}
