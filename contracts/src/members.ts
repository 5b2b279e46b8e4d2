export const memberErrorStatuses = {} as const;
