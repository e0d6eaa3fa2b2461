import { once } from "node:events";
import { startAgent } from "./agent.js";
import { readArguments } from "./arguments.js";
import { systemClock } from "./clock.js";
import { openDisplay } from "./display/index.js";
import { pairBoard, replacePins } from "./pairing.js";
import { connectPinned as connect } from "./pinned-tls.js";
import { systemPower as power } from "./power.js";

const COMMANDS = {
  async pair(options) {
    const { name, roomName } = await pairBoard({ ...options, connect });
    console.log(`Paired as ${name} in ${roomName}`);
  },

  async "set-pins"(options) {
    await replacePins({ ...options, connect });
    console.log("The pins are replaced");
  },

  async run({ stateDir }) {
    const clock = systemClock();
    const display = openDisplay({ now: clock.schoolNow, environment: process });
    const agent = await startAgent({ display, power, clock, stateDir, connect, log: console });
    console.log("The Chalkbell board agent is running");

    await Promise.race([once(process, "SIGTERM"), once(process, "SIGINT")]);
    await agent.stop();
    // The display is left open, so that a locked board stays covered while its agent restarts.
    process.exit();
  },
};

try {
  const { command, ...options } = readArguments(process.argv.slice(2));
  await COMMANDS[command](options);
} catch (error) {
  console.error(error.message);
  process.exit(1);
}
