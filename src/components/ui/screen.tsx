import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useI18n } from '@/i18n/use-i18n';

import { IconButton } from './button';
import { closeScreen } from './close-screen';
import { KeyboardLayout } from './keyboard-layout';
import { Text } from './text';

type ScreenProps = {
	/** Without a title there is no header, and the content supplies the heading. */
	title?: string;
	children: ReactNode;
	/** `detail` has a back button; `tab` sits above the tab bar; `root` has neither. */
	variant?: 'detail' | 'tab' | 'root';
	onBack?: () => void;
	/** Icon buttons at the end of the header. */
	actions?: ReactNode;
	/** Stays visible above the keyboard; usually a `FormFooter`. */
	footer?: ReactNode;
	/** Pass false when the content is a virtualised list. */
	scrollable?: boolean;
};

export function Screen({
	title,
	variant = 'detail',
	onBack = closeScreen,
	actions,
	...layoutProps
}: ScreenProps): ReactElement {
	const { t } = useI18n();
	const insets = useSafeAreaInsets();
	const hasBackButton = variant === 'detail';
	return (
		<View role="main" className="flex-1 bg-ground" style={{ paddingTop: insets.top }}>
			{title !== undefined && (
				<View
					className={`min-h-14 flex-row items-center gap-1 py-1 pr-2.5 ${hasBackButton ? 'pl-2' : 'pl-5'}`}
				>
					{hasBackButton && (
						<IconButton icon={ChevronLeft} label={t('common.back')} onPress={onBack} />
					)}
					<Text
						variant="title"
						role="heading"
						aria-level={1}
						isInHeader
						numberOfLines={2}
						className="flex-1"
					>
						{title}
					</Text>
					<View className="flex-row items-center">{actions}</View>
				</View>
			)}
			<KeyboardLayout {...layoutProps} bottomInset={variant === 'tab' ? 0 : insets.bottom} />
		</View>
	);
}
