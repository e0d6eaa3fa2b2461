export const markingErrors = {};
