import type { Translation } from '../../translation';
import type { categoriesMessages as english } from '../en/categories';

export const categoriesMessages: Translation<typeof english> = {};
