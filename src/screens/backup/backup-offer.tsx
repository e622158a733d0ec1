import type { ReactElement } from 'react';

export function BackupOffer(): ReactElement | null {
	return null;
}
