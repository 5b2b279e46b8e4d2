export const memberErrorMessages = {};
