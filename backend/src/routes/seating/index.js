export const seatingRoutes = [];
