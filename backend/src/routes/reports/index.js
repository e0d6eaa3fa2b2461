import { router as exportRoutes } from "./exports.routes.js";
import { router as figureRoutes } from "./reports.routes.js";

export const reportRoutes = [figureRoutes, exportRoutes];
