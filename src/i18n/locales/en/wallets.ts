export const walletsMessages = {} as const;
