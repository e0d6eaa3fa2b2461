export const boardErrors = {};
