import type { Translation } from '../../translation';
import type { importMessages as english } from '../en/import';

export const importMessages: Translation<typeof english> = {};
