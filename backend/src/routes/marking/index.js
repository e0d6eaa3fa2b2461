import { router as keyRoutes } from "./answer-keys.routes.js";
import { router as resultRoutes } from "./results.routes.js";

export const markingRoutes = [keyRoutes, resultRoutes];
