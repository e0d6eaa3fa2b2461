import { registerRootComponent } from "expo";
import { createChalkbell } from "./src/Chalkbell.js";
import { phoneServices } from "./src/services/phone/index.js";

registerRootComponent(
  createChalkbell({ routes: require.context("./app"), phone: phoneServices() }),
);
