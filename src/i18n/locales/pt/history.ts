import type { Translation } from '../../translation';
import type { historyMessages as english } from '../en/history';

export const historyMessages: Translation<typeof english> = {};
