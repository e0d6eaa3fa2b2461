export const boardQueries = () => ({});

export const boardServerQueries = () => ({});
