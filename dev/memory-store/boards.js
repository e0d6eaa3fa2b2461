export const boardTables = () => ({});

export const boardServerTables = () => ({});
