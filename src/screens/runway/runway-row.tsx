import type { ReactElement } from 'react';

export function RunwayRow(): ReactElement | null {
	return null;
}
