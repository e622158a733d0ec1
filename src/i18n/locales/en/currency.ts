export const currencyMessages = {} as const;
