export const premiumMessages = {} as const;
