import type { Translation } from '../../translation';
import type { recurringMessages as english } from '../en/recurring';

export const recurringMessages: Translation<typeof english> = {};
