import type { ReactElement } from 'react';

import type { SectionProps } from './panel-section';

export function SurfaceSection(_props: SectionProps): ReactElement | null {
	return null;
}
