export const runwayMessages = {} as const;
