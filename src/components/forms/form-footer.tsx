import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '../ui/button';
import { ErrorText } from '../ui/error-text';

type FormFooterProps = {
	label: string;
	onPress: () => void;
	error?: string;
	disabled?: boolean;
	testID?: string;
	/** Secondary buttons under the main one. */
	children?: ReactNode;
};

export function FormFooter({ error, children, ...button }: FormFooterProps): ReactElement {
	return (
		<View className="gap-2 px-5 py-2.5">
			<ErrorText message={error} />
			<Button {...button} />
			{children}
		</View>
	);
}
