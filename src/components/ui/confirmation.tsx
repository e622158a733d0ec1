import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from './button';
import type { Action } from './empty-state';
import { Text } from './text';
import { useAnnouncement } from './use-announcement';

type ConfirmationProps = { message: string; confirm: Action; cancel: Action };

/** An inline question before an action that cannot be undone. */
export function Confirmation({ message, confirm, cancel }: ConfirmationProps): ReactElement {
	useAnnouncement(message);
	return (
		<View className="gap-3 bg-band px-5 py-3">
			<Text role="alert">{message}</Text>
			<View className="flex-row flex-wrap gap-2">
				<Button variant="secondary" className="grow" {...cancel} />
				<Button variant="danger" className="grow" {...confirm} />
			</View>
		</View>
	);
}
