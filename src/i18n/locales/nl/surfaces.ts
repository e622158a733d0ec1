import type { Translation } from '../../translation';
import type { surfacesMessages as english } from '../en/surfaces';

export const surfacesMessages: Translation<typeof english> = {};
