import type { ReactElement } from 'react';

import { Text } from './text';
import { useAnnouncement } from './use-announcement';

type ErrorTextProps = { message: string | undefined; className?: string };

export function ErrorText({ message, className }: ErrorTextProps): ReactElement | null {
	useAnnouncement(message);
	if (!message) return null;
	return (
		<Text role="alert" variant="note" tone="over" className={className}>
			{message}
		</Text>
	);
}
