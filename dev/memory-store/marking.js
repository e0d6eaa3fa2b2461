export const markingTables = () => ({});
