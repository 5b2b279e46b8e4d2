export const moderationErrorStatuses = {} as const;
