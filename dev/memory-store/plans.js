export const planTable = () => ({});
