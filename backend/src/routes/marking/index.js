export const markingRoutes = [];
