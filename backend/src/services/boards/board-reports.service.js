// A board repeats its events until a report is answered, so recording one twice changes nothing.
const RECORDERS = {
  commandEnded: ({ store, deviceId, now }, { commandId, failure }) =>
    store.commands.end(
      { id: commandId, deviceId },
      { status: failure ? "failed" : "done", failure, endedAt: now },
    ),

  // A later run stands, unless a board with a wrong clock dated it in the future.
  ruleRan: ({ store, deviceId, now }, { ruleId, at }) =>
    store.rules.patch(
      { id: ruleId, deviceIds: deviceId, lastRunOutside: [at, now] },
      { lastRun: at },
    ),

  codeUsed: ({ store, deviceId }, { kind, serial, at }) =>
    store.unlockCodes.markUsed({ deviceId, kind, serial }, at),
};

export async function recordBoardReport(parts, board, { clock, events, ...status }) {
  const store = parts.database.forSchool(board.institutionId);
  const now = parts.now();
  const clockSkewSeconds = Math.round((new Date(clock) - now) / 1000);

  // The state goes first, so that whoever sees a lock as done also sees the board as locked.
  await store.devices.patch(
    { id: board.id, credentialHash: board.credentialHash },
    { lastReport: { ...status, clockSkewSeconds } },
  );
  // A second shutdown would otherwise be waiting for whoever switches the board back on.
  if (status.state === "off") await store.commands.expirePending([board.id], ["shutdown"]);
  for (const event of events) {
    await RECORDERS[event.type]({ store, deviceId: board.id, now: now.toISOString() }, event);
  }
}
