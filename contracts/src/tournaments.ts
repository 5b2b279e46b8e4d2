export const tournamentErrorStatuses = {} as const;
