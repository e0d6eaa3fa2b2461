import { apiRouter } from "../router.js";

export const sheetRoutes = () => apiRouter();
