export const albumErrorStatuses = {} as const;
