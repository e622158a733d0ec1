import type { Translation } from '../../translation';
import type { portfolioMessages as english } from '../en/portfolio';

export const portfolioMessages: Translation<typeof english> = {};
