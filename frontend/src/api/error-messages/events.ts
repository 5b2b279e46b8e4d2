export const eventErrorMessages = {};
