export const portfolioMessages = {} as const;
