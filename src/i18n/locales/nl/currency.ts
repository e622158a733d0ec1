import type { Translation } from '../../translation';
import type { currencyMessages as english } from '../en/currency';

export const currencyMessages: Translation<typeof english> = {};
