import type { ReactElement } from 'react';

import type { SectionProps } from './panel-section';

export function NotificationSection(_props: SectionProps): ReactElement | null {
	return null;
}
