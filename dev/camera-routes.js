import { Router } from "express";

export const cameraRoutes = () => Router();
