export const notificationsMessages = {} as const;
