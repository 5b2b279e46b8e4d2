export const opportunityErrorMessages = {};
