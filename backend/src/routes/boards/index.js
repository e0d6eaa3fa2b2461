import { apiRouter } from "../router.js";

export const agentRoutes = () => apiRouter();

export const deviceRoutes = () => [];
