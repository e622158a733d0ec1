import type { Translation } from '../../translation';
import type { vaultMessages as english } from '../en/vault';

export const vaultMessages: Translation<typeof english> = {};
