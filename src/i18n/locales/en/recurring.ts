export const recurringMessages = {} as const;
