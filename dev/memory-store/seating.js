export const seatTable = () => ({});
