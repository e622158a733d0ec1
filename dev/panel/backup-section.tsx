import type { ReactElement } from 'react';

import type { SectionProps } from './panel-section';

export function BackupSection(_props: SectionProps): ReactElement | null {
	return null;
}
