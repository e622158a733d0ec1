import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Confirmation } from '@/components/ui/confirmation';
import type { Action } from '@/components/ui/empty-state';
import { useI18n } from '@/i18n/use-i18n';

type ConfirmedButtonProps = { label: string; question: string; confirm: Action; testID: string };

/** A status panel's destructive button, which turns into a full-width question when pressed. */
export function ConfirmedButton({
	question,
	confirm,
	...buttonProps
}: ConfirmedButtonProps): ReactElement {
	const { t } = useI18n();
	const [isConfirming, setIsConfirming] = useState(false);

	if (!isConfirming)
		return <Button variant="plain" {...buttonProps} onPress={() => setIsConfirming(true)} />;
	return (
		<View className="-mx-5">
			<Confirmation
				message={question}
				confirm={confirm}
				cancel={{ label: t('common.cancel'), onPress: () => setIsConfirming(false) }}
			/>
		</View>
	);
}
