import { apiRouter } from "../router.js";

export const router = apiRouter();
