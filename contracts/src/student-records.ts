export const studentRecordErrorStatuses = {} as const;
