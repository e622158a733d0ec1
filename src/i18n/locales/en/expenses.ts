export const expensesMessages = {} as const;
