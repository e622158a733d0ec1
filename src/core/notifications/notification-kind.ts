export const NOTIFICATION_KINDS = ['morning', 'weekly', 'over'] as const;

export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];
