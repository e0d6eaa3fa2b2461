export const seatingErrors = {};
