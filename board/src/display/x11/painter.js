import { fork } from "node:child_process";
import { Refusal } from "@chalkbell/shared/errors/index.js";

const PROGRAM = new URL("./painter-process.js", import.meta.url);
const STUCK_MS = 15_000;

/** One run of the drawing process, which answers its jobs in order. */
function launch(address) {
  const child = fork(PROGRAM, [address], { execArgv: [] });
  const waiting = [];
  const kill = () => child.kill("SIGKILL");

  child.on("message", (answer) => waiting.shift()?.(answer));
  child.on("error", kill);
  child.on("close", () => {
    for (const settle of waiting.splice(0)) settle({ failure: "display_drawing_failed" });
  });

  async function paint(job) {
    const watchdog = setTimeout(kill, STUCK_MS);
    child.send(job);
    const { failure } = await new Promise((settle) => waiting.push(settle));
    clearTimeout(watchdog);
    if (failure) throw new Refusal(failure);
  }

  return { paint, kill, isRunning: () => child.connected };
}

/** The drawing process starts at once, to be ready for the first message, and again if it dies. */
export function startPainter(address) {
  let run = launch(address);
  return {
    paint(job) {
      if (!run.isRunning()) run = launch(address);
      return run.paint(job);
    },
    stop: () => run.kill(),
  };
}
