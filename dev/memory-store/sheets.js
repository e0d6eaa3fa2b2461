export const sheetTable = () => ({});
