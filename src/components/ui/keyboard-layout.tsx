import { useState, type ReactElement, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';

/** Margin under the focused field for its error message. */
const FIELD_CLEARANCE = 56;
const CONTENT_END_PADDING = 32;

type KeyboardLayoutProps = {
	children: ReactNode;
	footer?: ReactNode;
	bottomInset: number;
	scrollable?: boolean;
};

/** Scrolling content above a footer that is anchored to the keyboard's top edge. */
export function KeyboardLayout({
	children,
	footer,
	bottomInset,
	scrollable = true,
}: KeyboardLayoutProps): ReactElement {
	const [footerHeight, setFooterHeight] = useState(0);
	const contentInset = footer ? 0 : bottomInset;
	return (
		<>
			{scrollable ? (
				<KeyboardAwareScrollView
					style={{ flex: 1 }}
					contentContainerStyle={{
						flexGrow: 1,
						paddingBottom: contentInset + CONTENT_END_PADDING,
					}}
					bottomOffset={footerHeight + FIELD_CLEARANCE}
					keyboardShouldPersistTaps="handled"
					// A browser's keyboard user must be able to scroll content that has no control.
					tabIndex={Platform.OS === 'web' ? 0 : undefined}
				>
					{children}
				</KeyboardAwareScrollView>
			) : (
				<View className="flex-1" style={{ paddingBottom: contentInset }}>
					{children}
				</View>
			)}
			{footer ? (
				<KeyboardStickyView offset={{ opened: bottomInset }}>
					<View className="bg-band" style={{ paddingBottom: bottomInset }}>
						<View
							onLayout={({ nativeEvent }) =>
								setFooterHeight(nativeEvent.layout.height)
							}
						>
							{footer}
						</View>
					</View>
				</KeyboardStickyView>
			) : null}
		</>
	);
}
