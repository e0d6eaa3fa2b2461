import { Refusal } from "@chalkbell/shared/errors/index.js";
import { limitAsync } from "es-toolkit";
import { warmUp } from "../screens/warm-up.js";
import { createCanvas } from "./canvas.js";
import { connect } from "./connection.js";
import { earnsStopgap, holdStopgap } from "./stopgap.js";

const [address] = process.argv.slice(2);
let canvas = null;
let lastJob = {};

function clear() {
  canvas?.close();
  canvas = null;
}

async function paint({ scene, coverWindow }) {
  if (!scene.locked && !scene.message) return clear();
  if (scene.locked && !coverWindow) throw new Refusal("display_unreachable");
  canvas ??= createCanvas(await connect(address));
  await canvas.show(scene, coverWindow);
}

/** Gives the code of the failure, if there is one. */
const paintInTurn = limitAsync(async (job) => {
  try {
    return await paint(job);
  } catch (error) {
    clear();
    if (error instanceof Refusal) return error.code;
    console.error(error);
    return "display_drawing_failed";
  }
}, 1);

async function answer(job) {
  lastJob = job;
  const failure = await paintInTurn(job);
  // Without a callback, answering an agent that has just ended would end this process too.
  process.send({ failure }, () => {});
}

async function outliveAgent() {
  const { coverWindow, agentUptime } = lastJob;
  if (coverWindow && earnsStopgap(agentUptime)) await holdStopgap(address).catch(() => {});
  process.exit();
}

process.title = "chalkbell-painter";
process.on("message", answer);
process.on("disconnect", outliveAgent);
warmUp();
