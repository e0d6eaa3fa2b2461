import { apiRouter } from "../router.js";

export const weekRoutes = () => apiRouter();
