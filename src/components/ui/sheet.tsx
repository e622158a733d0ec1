import BottomSheet from '@gorhom/bottom-sheet';
import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useI18n } from '@/i18n/use-i18n';

import { closeScreen } from './close-screen';
import { Confirmation } from './confirmation';
import { KeyboardLayout } from './keyboard-layout';
import { Pressable } from './pressable';
import { SheetOpeningContext } from './sheet-context';
import { Text } from './text';
import { useDialogFocus } from './use-dialog-focus';
import { useHardwareBack } from './use-hardware-back';

const SNAP_POINTS = ['100%'];
const TOP_GAP = 10;
const ANIMATION = { duration: 180 };

type SheetProps = {
	title: string;
	children: ReactNode;
	/** Replaces the title's text in the header. */
	titleControl?: ReactNode;
	/** An icon button at the end of the header. */
	action?: ReactNode;
	/** Stays visible above the keyboard; usually a `FormFooter`. */
	footer?: ReactNode;
	/** With unsaved input, a backdrop tap, swipe or back press does not close the sheet. */
	isDirty?: boolean;
};

function SheetHandle(): ReactElement {
	return (
		<View className="items-center rounded-t-sheet border-t border-rule bg-ground pb-1 pt-2">
			<View className="h-1 w-9 rounded-full bg-rule" />
		</View>
	);
}

function SheetHeader({
	title,
	titleControl,
	action,
}: Pick<SheetProps, 'title' | 'titleControl' | 'action'>): ReactElement {
	const { t } = useI18n();
	return (
		<View className="min-h-12 flex-row items-center px-2.5">
			<Pressable
				role="button"
				onPress={closeScreen}
				className="min-h-11 min-w-22 justify-center rounded-field px-2.5 active:bg-band"
			>
				<Text tone="muted" isInHeader>
					{t('common.cancel')}
				</Text>
			</Pressable>
			<View className="shrink grow items-center">
				{titleControl ?? (
					<Text
						variant="strong"
						isInHeader
						role="heading"
						aria-level={1}
						className="max-w-full text-center"
					>
						{title}
					</Text>
				)}
			</View>
			<View className={`max-w-22 grow-[100] items-end ${action ? 'min-w-11' : ''}`}>
				{action}
			</View>
		</View>
	);
}

/** The body of a route in `app/(app)/(sheets)`. Close it with `closeScreen`. */
export function Sheet({
	children,
	footer,
	isDirty = false,
	...headerProps
}: SheetProps): ReactElement {
	const { t } = useI18n();
	const insets = useSafeAreaInsets();
	const dialogRef = useDialogFocus(closeScreen);
	const [isOpening, setIsOpening] = useState(true);
	const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
	const handleOpened = useCallback(() => setIsOpening(false), []);
	const requestClose = useCallback(
		() => (isDirty ? setIsConfirmingDiscard(true) : closeScreen()),
		[isDirty]
	);
	useHardwareBack(requestClose);

	const discardConfirmation = (
		<Confirmation
			message={t('common.discardQuestion')}
			confirm={{ label: t('common.discard'), onPress: closeScreen }}
			cancel={{
				label: t('common.keepEditing'),
				onPress: () => setIsConfirmingDiscard(false),
			}}
		/>
	);

	return (
		<View
			ref={dialogRef}
			role="dialog"
			aria-modal
			aria-label={headerProps.title}
			tabIndex={-1}
			onAccessibilityEscape={requestClose}
			className="flex-1 web:outline-none"
		>
			<Pressable
				aria-hidden
				tabIndex={-1}
				onPress={requestClose}
				className="flex-1 bg-[#00000073]"
			/>
			<BottomSheet
				snapPoints={SNAP_POINTS}
				topInset={insets.top + TOP_GAP}
				animationConfigs={ANIMATION}
				enableDynamicSizing={false}
				enableContentPanningGesture={false}
				enableOverDrag={false}
				overDragResistanceFactor={0}
				enablePanDownToClose={!isDirty}
				onChange={handleOpened}
				onClose={closeScreen}
				handleComponent={SheetHandle}
				backgroundComponent={null}
				// By default the sheet is one adjustable element that screen readers cannot enter.
				accessible={false}
				accessibilityRole={null}
				accessibilityLabel={null}
			>
				<View className="flex-1 bg-ground">
					<SheetHeader {...headerProps} />
					<KeyboardLayout
						footer={isConfirmingDiscard ? discardConfirmation : footer}
						bottomInset={insets.bottom}
					>
						<SheetOpeningContext value={isOpening}>{children}</SheetOpeningContext>
					</KeyboardLayout>
				</View>
			</BottomSheet>
		</View>
	);
}
