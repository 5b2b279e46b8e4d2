export const albumErrorMessages = {};
