export const sheetQueries = () => ({});
