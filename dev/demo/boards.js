import { digest, newSecret } from "@chalkbell/backend/auth/secrets.js";
import { latestTurn } from "@chalkbell/shared/boards/rule-times.js";
import { dateAfter, dateIn, instantAfter, instantAt, MINUTE_MS } from "@chalkbell/shared/time.js";

const SCHOOL_DAYS = [1, 2, 3, 4, 5];
const BOARD_NAMES = { "Science lab": "Lab board", "Main hall": "Stage panel" };

/** The rooms whose boards have no agent, and what those last said. */
const SILENT_BOARDS = { "Science lab": "online", B107: "locked", "Main hall": "off", C110: "off" };

const RULES = [
  { name: "Morning unlock", action: "unlock", time: "08:15" },
  { name: "Lunch lock", action: "lock", time: "11:45" },
  { name: "Afternoon unlock", action: "unlock", time: "12:35" },
  {
    name: "Friday ceremony",
    action: "message",
    time: "14:55",
    days: [5],
    payload: { text: "The flag ceremony starts in the yard at 15:05.", seconds: 60 },
  },
  { name: "Evening shutdown", action: "shutdown", time: "17:00" },
];

const boardNameIn = (roomName) => BOARD_NAMES[roomName] ?? "Front board";

/** Whether `npm run dev` runs an agent for the device. It leaves those that a developer adds alone. */
export const hasDemoAgent = ({ name, roomName }) =>
  /^[ABC]1(0[1-9]|10)$/.test(roomName) &&
  name === boardNameIn(roomName) &&
  !SILENT_BOARDS[roomName];

async function addRules({ store, now, institution }, devices) {
  const deviceIds = devices.map(({ id }) => id);
  const rules = await store.rules.insertMany(
    RULES.map((rule) => ({ days: SCHOOL_DAYS, payload: {}, enabled: true, deviceIds, ...rule })),
  );
  for (const rule of rules) {
    const lastRun = latestTurn(rule, now(), institution.timeZone).at;
    await store.rules.patch({ id: rule.id }, { lastRun });
  }
  return rules.map(({ id, version }) => ({ id, version }));
}

export async function addBoards(school, { rooms }) {
  const { store, now } = school;
  const { timeZone } = school.institution;
  await store.devices.insertMany(
    rooms.map(({ id, name }) => ({ roomId: id, name: boardNameIn(name) })),
  );
  const devices = await store.devices.all();
  const rules = await addRules(school, devices);
  const lastEvening = instantAt(dateAfter(dateIn(now(), timeZone), -1), "17:00", timeZone);

  for (const { id, roomName } of devices) {
    const state = SILENT_BOARDS[roomName];
    if (!state) continue;
    await store.devices.patch(
      { id },
      {
        credentialHash: digest(newSecret()),
        lastSeen: state === "off" ? lastEvening : instantAfter(now(), -5 * MINUTE_MS),
        lastReport: { state, timeZone, clockSkewSeconds: 0, rules },
      },
    );
  }
}
