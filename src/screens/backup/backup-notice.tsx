import type { ReactElement } from 'react';

export function BackupNotice(): ReactElement | null {
	return null;
}
