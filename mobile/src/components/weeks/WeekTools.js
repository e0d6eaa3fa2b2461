export const WeekTools = () => null;
