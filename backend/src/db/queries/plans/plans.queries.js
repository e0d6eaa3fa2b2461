export const planQueries = () => ({});
