export const opportunityErrorStatuses = {} as const;
