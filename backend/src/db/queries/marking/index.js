export const markingQueries = () => ({});
