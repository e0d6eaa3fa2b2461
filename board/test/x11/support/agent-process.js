import { standInPower } from "../../../../dev/boards/stand-in-power.js";
import { startAgent } from "../../../src/agent.js";
import { systemClock } from "../../../src/clock.js";
import { openDisplay } from "../../../src/display/index.js";
import { connectPinned as connect } from "../../../src/pinned-tls.js";

// The agent as a process that a test can kill, with a stand-in power switch and uptime.

const [stateDir, uptimeSeconds] = process.argv.slice(2);
const environment = { platform: "linux", env: process.env, uptime: () => Number(uptimeSeconds) };
const clock = systemClock();
const display = openDisplay({ now: clock.schoolNow, environment });
await startAgent({ display, power: standInPower(), clock, stateDir, connect, log: console });
process.send("running");
