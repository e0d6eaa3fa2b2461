export const standInCamera = () => ({});
