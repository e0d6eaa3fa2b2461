import { router as printRoutes } from "./print.routes.js";
import { router as registerRoutes } from "./register.routes.js";
import { router as planRoutes } from "./seating.routes.js";

export const seatingRoutes = [planRoutes, registerRoutes, printRoutes];
