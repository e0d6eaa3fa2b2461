import { fileURLToPath } from "node:url";

export const MOBILE = fileURLToPath(new URL("../../../mobile", import.meta.url));

export const PINS = [`${"A".repeat(43)}=`, `${"B".repeat(43)}=`];

export const RELEASE = { API_URL: "https://chalkbell.example", API_PINS: PINS.join(",") };
