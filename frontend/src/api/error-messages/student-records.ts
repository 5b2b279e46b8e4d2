export const studentRecordErrorMessages = {};
