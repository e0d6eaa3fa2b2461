import { mapValues, pick } from "es-toolkit";
import { nodeHttp, startServices } from "./bare-phone.js";

const FAULTS = {
  dropped: { offline: true },
  replyLost: { loseReplies: true },
  serverFault: { status: 500 },
};

const never = new Promise(() => {});

/**
 * One run of the app, until it is killed. `strikes(trouble)` decides whether each trouble happens.
 * A kill may come just before or after any disk write or request, and nothing of that run goes on.
 */
export async function startTroubledRun({
  fake,
  disk,
  strikes,
  expireTokens,
  whileInFlight,
  ...rest
}) {
  let isKilled = false;
  let reportKill;
  const killed = new Promise((resolve) => {
    reportKill = resolve;
  });

  function checkpoint() {
    isKilled ||= strikes("kill");
    if (!isKilled) return undefined;
    run.outbox.close();
    reportKill(false);
    return never;
  }

  const killable =
    (operation) =>
    async (...inputs) => {
      await checkpoint();
      return operation(...inputs).finally(checkpoint);
    };

  async function request(config) {
    if (strikes("expiry")) expireTokens();
    fake.setFault(FAULTS[Object.keys(FAULTS).find(strikes)]);
    return nodeHttp.request(config).finally(() => config.data?.id && whileInFlight(config.data.id));
  }

  const writes = pick(disk, ["setItem", "removeItem"]);
  const run = await startServices({
    fake,
    storage: { ...disk, ...mapValues(writes, killable) },
    http: { request: killable(request) },
    ...rest,
  });

  /** Resolves to whether the work ended before the app was killed. */
  const survives = (work) => Promise.race([killed, work.then(() => true)]);
  return { ...run, survives };
}
