import type { Translation } from '../../translation';
import type { walletsMessages as english } from '../en/wallets';

export const walletsMessages: Translation<typeof english> = {};
