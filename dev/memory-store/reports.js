export const reportTables = () => ({});
