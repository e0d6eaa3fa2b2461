import { apiRouter } from "../router.js";

export const importRoutes = () => apiRouter();
