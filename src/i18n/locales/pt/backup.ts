import type { Translation } from '../../translation';
import type { backupMessages as english } from '../en/backup';

export const backupMessages: Translation<typeof english> = {};
