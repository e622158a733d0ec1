import type { ReactElement } from 'react';

import { Text } from './text';

/** An explanation under a group of rows. */
export function Footnote({
	children,
	testID,
}: {
	children: string;
	testID?: string;
}): ReactElement {
	return (
		<Text variant="note" tone="muted" testID={testID} className="px-5 py-3">
			{children}
		</Text>
	);
}
