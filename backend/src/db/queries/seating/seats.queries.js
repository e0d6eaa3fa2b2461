export const seatQueries = () => ({});
