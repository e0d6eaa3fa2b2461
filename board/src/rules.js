import { LOCK_ACTIONS } from "@chalkbell/shared/boards/commands.js";
import { latestTurn } from "@chalkbell/shared/boards/rule-times.js";
import { MINUTE_MS } from "@chalkbell/shared/time.js";
import { putUpMessage, shutDown } from "./actions.js";
import { currentExam, showScreenIfChanged } from "./screen.js";

// A turn is one local date and time at which a rule is due.
const REMEMBERED_TURNS = 30;

/** Notes when each new or changed rule arrived, since no earlier turn of it counts. */
export function noteRuleArrivals({ state, clock }) {
  const histories = state.setup.rules.map(({ id, version }) => {
    const known = state.ruleHistory[id];
    const countsFrom = known?.version === version ? known.countsFrom : clock.now().toISOString();
    return [id, { version, countsFrom, turnsTaken: known?.turnsTaken ?? [] }];
  });
  state.ruleHistory = Object.fromEntries(histories);
}

/** Marks the rule's latest turn as taken and gives it, unless it was taken or does not count. */
function takeTurn({ state, clock }, rule, now) {
  const history = state.ruleHistory[rule.id];
  const turn = latestTurn(rule, now, clock.timeZone);
  const name = `${turn.date} ${rule.time}`;
  const at = new Date(turn.at);
  const isMissed = now - at >= MINUTE_MS;

  const countsFrom = new Date(history.countsFrom);
  const wasClockSetBack = now < countsFrom;
  const counts = wasClockSetBack ? !isMissed : at > countsFrom;
  if (!counts || history.turnsTaken.includes(name)) return undefined;

  history.turnsTaken = [...history.turnsTaken, name].slice(-REMEMBERED_TURNS);
  history.countsFrom = now.toISOString();
  return { rule, at, isMissed };
}

/** Of a lock and an unlock at one time, the lock comes last and so wins. */
const inRunningOrder = (a, b) =>
  a.at - b.at || (a.rule.action === "lock") - (b.rule.action === "lock");

function worthRunning(board, turns, now) {
  const newestLockTurn = turns.findLast(({ rule }) => LOCK_ACTIONS.includes(rule.action));
  const commandedAt = new Date(board.state.lastLockCommandAt ?? 0);
  const wasCommandedSince = (at) => at < commandedAt && commandedAt <= now;

  return turns.filter((turn) => {
    if (turn.isMissed) return turn === newestLockTurn && !wasCommandedSince(turn.at);
    return !(turn.rule.action === "shutdown" && currentExam(board));
  });
}

/** Compares the clock with the turns already taken. Timers would go wrong over sleep and clock changes. */
export async function runDueRules(board, now) {
  const { state } = board;
  const turns = (state.setup?.rules ?? [])
    .map((rule) => takeTurn(board, rule, now))
    .filter(Boolean)
    .sort(inRunningOrder);
  if (turns.length === 0) return;

  const running = worthRunning(board, turns, now);
  for (const { rule, at } of running) {
    if (rule.action === "message") putUpMessage(board, rule.payload);
    if (LOCK_ACTIONS.includes(rule.action)) {
      state.wantsLock = rule.action === "lock";
      state.lastLocalChangeAt = at.toISOString();
    }
    // Only a rule's last run matters, so months without a network pile nothing up.
    state.events = state.events.filter((event) => event.ruleId !== rule.id);
    state.events.push({ type: "ruleRan", ruleId: rule.id, at: now.toISOString() });
  }
  await board.save();
  await showScreenIfChanged(board);
  if (running.some(({ rule }) => rule.action === "shutdown")) await shutDown(board);
  board.requestReport();
}
