import type { Translation } from '../../translation';
import type { settingsMessages as english } from '../en/settings';

export const settingsMessages: Translation<typeof english> = {};
