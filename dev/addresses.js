import { networkInterfaces } from "node:os";

const VIRTUAL_ADAPTER =
  /^(docker|br-|bridge|veth|virbr|vbox|vmnet|vEthernet|utun|tun|tailscale|wg)/i;

function findLanAddress() {
  const adapters = Object.entries(networkInterfaces()).filter(
    ([name]) => !VIRTUAL_ADAPTER.test(name),
  );
  const addresses = adapters.flatMap(([, list]) => list);
  return addresses.find(({ family, internal }) => family === "IPv4" && !internal)?.address;
}

/** How a phone on the same network reaches this computer. */
export const LAN_HOST = process.env.LAN_HOST ?? findLanAddress() ?? "localhost";

export const BACKEND_PORT = Number(process.env.PORT ?? 3000);
export const EXPO_PORT = Number(process.env.EXPO_PORT ?? 8081);
export const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 8082);

export const EXPO_GO_URL = `exp://${LAN_HOST}:${EXPO_PORT}`;
export const PREVIEW_ORIGINS = ["localhost", "127.0.0.1"].map(
  (host) => `http://${host}:${PREVIEW_PORT}`,
);
