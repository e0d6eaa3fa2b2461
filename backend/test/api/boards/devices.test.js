import { expect, test } from "vitest";
import { backend, clock, newSchool, okBody } from "../../support/backend.js";
import { addDevice, boardCalls, redeem, schoolWithDevice } from "../../support/boards.js";

test("a pairing code is shown once", async () => {
  const school = await newSchool();
  const { id, pairingCode } = await addDevice(school);

  expect((await school.admin.get(`/devices/${id}`)).text).not.toContain(pairingCode);
});

test("of five boards that use one pairing code together, one is paired", async () => {
  const { pairingCode } = await addDevice(await newSchool());

  const replies = await Promise.all([1, 2, 3, 4, 5].map(() => redeem(pairingCode)));

  expect(replies.map(({ status }) => status).sort()).toEqual([201, 400, 400, 400, 400]);
});

test("a pairing code may be typed in small letters, without its dash", async () => {
  const { pairingCode } = await addDevice(await newSchool());

  expect((await redeem(pairingCode.toLowerCase().replace("-", ""))).status).toBe(201);
});

test("a pairing code expires after a day", async () => {
  const { pairingCode } = await addDevice(await newSchool());

  clock.advance({ days: 1 });

  expect(await redeem(pairingCode)).toBeRefused(400, "pairing_code_wrong");
});

test("clearing out pairing codes takes only those that have expired", async () => {
  const school = await newSchool();
  const older = await addDevice(school);
  clock.advance({ minutes: 1 });
  const newer = await addDevice(school);

  await backend.parts.database.agents.clearExpiredCodes(new Date(older.pairingExpiresAt));

  expect(await redeem(older.pairingCode)).toBeRefused(400, "pairing_code_wrong");
  expect((await redeem(newer.pairingCode)).status).toBe(201);
});

test("pairing again revokes the old credential at once", async () => {
  const { admin, device, poll } = await schoolWithDevice();

  await okBody(admin.post(`/devices/${device.id}/pairing`));

  expect(await poll()).toBeRefused(401, "board_removed");
});

test("a credential that was never issued is unknown, not removed", async () => {
  expect(await boardCalls("made-up").poll()).toBeRefused(401, "board_unknown");
});

test.each([
  ["locked", 120, "locked"],
  ["locked", 121, "offline"],
  ["off", 3600, "off"],
])("a board that said %s %i seconds ago is %s", async (said, seconds, state) => {
  const { report, getDevice } = await schoolWithDevice();
  await report({ state: said });

  clock.advance({ seconds });

  expect((await getDevice()).state).toBe(state);
});

test.each([
  [{ clock: "1970-01-01T00:00:09.000Z" }, ["clock"]],
  [{ timeZone: "UTC" }, ["zone"]],
  [{ timeZone: "No/Such_Zone" }, ["zone"]],
  [{ timeZone: "Asia/Istanbul" }, []],
])("a board that reports %j gets the warnings %j", async (fields, warnings) => {
  const { report, getDevice } = await schoolWithDevice();

  await okBody(report(fields));

  expect((await getDevice()).warnings).toEqual(warnings);
});

test("a board's reports do not make an open editor stale", async () => {
  const { admin, device } = await schoolWithDevice();

  const response = await admin.put(`/devices/${device.id}`, { ...device, name: "Back board" });

  expect(response.body).toMatchObject({ name: "Back board", state: "online", paired: true });
});

test("a teacher's current room comes first, across pages", async () => {
  const school = await newSchool();
  const { teacher, addLesson, at } = school;
  await addDevice(school, { roomName: "A10" });
  await addDevice(school, { roomName: "A9" });
  const { roomId } = await addDevice(school, { roomName: "C1" });
  await addLesson({ teacherId: teacher.id, roomId, day: 4 });
  clock.set(at("09:10"));

  const first = await okBody(teacher.get("/devices", { limit: 2 }));
  const second = await okBody(teacher.get("/devices", { cursor: first.nextCursor }));

  expect([...first.items, ...second.items]).toMatchObject([
    { roomName: "C1", canControl: true },
    { roomName: "A9", canControl: false },
    { roomName: "A10", canControl: false },
  ]);
});

test("a room with a board cannot be removed", async () => {
  const { admin, device } = await schoolWithDevice();

  expect(await admin.delete(`/rooms/${device.roomId}`)).toBeRefused(409, "room_has_boards");
});

test.each([
  ["manager", "post", "/devices"],
  ["manager", "put", "/devices/:id"],
  ["manager", "delete", "/devices/:id"],
  ["manager", "post", "/devices/:id/pairing"],
  ["manager", "get", "/rules"],
  ["manager", "post", "/rules"],
  ["manager", "post", "/unlock-codes/print"],
  ["teacher", "get", "/devices/:id/unlock-codes"],
  ["teacher", "post", "/devices/:id/unlock-codes"],
])("a %s may not %s %s", async (role, method, path) => {
  const school = await newSchool();
  const { id } = await addDevice(school);

  expect(await school[role][method](path.replace(":id", id))).toBeRefused(403, "not_permitted");
});

test("no unlock code is given for a board that is online", async () => {
  const { manager, device } = await schoolWithDevice();

  expect(await manager.post(`/devices/${device.id}/unlock-codes`)).toBeRefused(
    409,
    "device_online",
  );
});

test("a board's name stays text on the page of unlock codes", async () => {
  const { admin, device } = await schoolWithDevice();
  await admin.put(`/devices/${device.id}`, { ...device, name: "<b>Front" });

  expect((await admin.post("/unlock-codes/print", { all: true })).text).toContain("&lt;b&gt;Front");
});

test("a rule gives its next run in the school's zone", async () => {
  const { addRule, at } = await schoolWithDevice();

  expect(await addRule({ days: [1] })).toMatchObject({
    nextRun: at("12:00", { inDays: 4 }),
    lastRun: null,
  });
});

test("a message rule needs its text", async () => {
  const { addRule } = await schoolWithDevice();

  await expect(addRule({ action: "message" })).rejects.toThrow("payload.text: This is required");
});

test("a rule cannot target another school's board", async () => {
  const { addRule } = await schoolWithDevice();
  const foreign = await addDevice(await newSchool());

  await expect(addRule({ deviceIds: [foreign.id] })).rejects.toThrow("404");
});

test("a disabled rule names the board that still holds it", async () => {
  const { admin, device, addRule, report } = await schoolWithDevice();
  const rule = await addRule();
  await report({ rules: [rule] });

  const response = await admin.put(`/rules/${rule.id}`, { ...rule, enabled: false });

  expect(response.body.waitingDeviceIds).toEqual([device.id]);
});

test("the rules list names a board that still holds a deleted rule", async () => {
  const { admin, device, addRule, report } = await schoolWithDevice();
  const rule = await addRule();
  await report({ rules: [rule] });

  await admin.delete(`/rules/${rule.id}`);

  expect((await admin.get("/rules")).body.deviceIdsWithDeletedRules).toEqual([device.id]);
});

test("a late report of an old run does not move a rule's last run back", async () => {
  const { addRule, getRule, report, at } = await schoolWithDevice();
  const rule = await addRule();
  const ranAt = (time) => report({ events: [{ type: "ruleRan", ruleId: rule.id, at: at(time) }] });

  await ranAt("07:30");
  await ranAt("07:00");

  expect((await getRule(rule)).lastRun).toBe(at("07:30"));
});
