import type { Translation } from '../../translation';
import type { runwayMessages as english } from '../en/runway';

export const runwayMessages: Translation<typeof english> = {};
