import { groupBy } from "es-toolkit";
import { enterSchool } from "../school-context.js";
import { catchUpCodeCounts } from "./unlock-codes.service.js";

/** A board repeats its events until a report is answered, so recording one twice changes nothing. */
export async function recordBoardReport(parts, board, { clock, events, codeCounts, ...status }) {
  const now = parts.now().toISOString();
  const clockSkewSeconds = Math.round((new Date(clock) - new Date(now)) / 1000);
  const { commandEnded = [], ruleRan = [], codeUsed = [] } = groupBy(events, ({ type }) => type);

  await parts.database.agents.saveReport(board.credentialHash, {
    now,
    status: { ...status, clockSkewSeconds },
    answers: commandEnded.map(({ commandId, failure }) => ({
      id: commandId,
      status: failure ? "failed" : "done",
      failure,
    })),
  });

  const school = enterSchool(parts, { institution: { id: board.institutionId } });
  const { commands, rules, unlockCodes } = school.store;
  if (codeCounts) await catchUpCodeCounts(school, board, codeCounts);
  // A second shutdown would otherwise be waiting for whoever switches the board back on.
  if (status.state === "off") await commands.expirePending([board.id], ["shutdown"]);
  for (const { ruleId, at } of ruleRan) {
    // A later run stands, unless a board with a wrong clock dated it in the future.
    const filter = { id: ruleId, deviceIds: board.id, lastRunOutside: [at, now] };
    await rules.patch(filter, { lastRun: at });
  }
  for (const { kind, serial, at } of codeUsed) {
    await unlockCodes.markUsed({ deviceId: board.id, kind, serial }, at);
  }
}
