export const weekErrors = {};
