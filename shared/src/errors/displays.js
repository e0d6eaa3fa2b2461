export const displayErrors = {};
