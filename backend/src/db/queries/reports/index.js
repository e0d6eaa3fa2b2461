export const reportQueries = () => ({});
