import type { Translation } from '../../translation';
import type { expensesMessages as english } from '../en/expenses';

export const expensesMessages: Translation<typeof english> = {};
