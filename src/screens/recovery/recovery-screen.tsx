import type { ReactElement } from 'react';

export function RecoveryScreen(): ReactElement | null {
	return null;
}
