export const tournamentErrorMessages = {};
