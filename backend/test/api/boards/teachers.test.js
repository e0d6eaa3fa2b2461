import { expect, test } from "vitest";
import { clock, newSchool } from "../../support/backend.js";
import { addDevice, command, schoolWithDevice } from "../../support/boards.js";

test("acceptance check 8: a teacher with no session in room B may not lock its board", async () => {
  const { teacher, device } = await schoolWithDevice();

  const response = await command(teacher, device, "lock");

  expect(response).toMatchObject({ status: 403, body: { message: "Not permitted" } });
});

test.each([
  ["08:59", "lock", 403],
  ["09:00", "lock", 201],
  ["09:00", "shutdown", 403],
  ["09:40", "lock", 403],
])("at %s, a %s in a lesson from 09:00 to 09:40 gets %i", async (time, type, status) => {
  const { teacher, device, addLesson, at } = await schoolWithDevice();
  await addLesson({ teacherId: teacher.id, roomId: device.roomId, day: 4 });
  clock.set(at(time));

  expect((await command(teacher, device, type)).status).toBe(status);
});

test("a lesson at this time on another day gives no control", async () => {
  const { teacher, device, addLesson, at } = await schoolWithDevice();
  await addLesson({ teacherId: teacher.id, roomId: device.roomId, day: 3 });
  clock.set(at("09:00"));

  expect(await command(teacher, device, "lock")).toBeRefused(403, "not_permitted");
});

async function supervisingTwoRooms({ hasRoom, time = "07:30", status }) {
  const school = await newSchool();
  const { teacher, addSession, addLesson, at } = school;
  const devices = [await addDevice(school), await addDevice(school)];
  const roomIds = devices.map(({ roomId }) => roomId);
  const duties = hasRoom ? [{ supervisorId: teacher.id, roomId: roomIds[0] }] : [];
  await addSession({ start: at(time), roomIds, supervisorIds: [teacher.id], duties, status });
  return {
    teachInSecond: () =>
      addLesson({ teacherId: teacher.id, roomId: roomIds[1], day: 4, startTime: "07:30" }),
    lockBoth: () =>
      Promise.all(devices.map(async (device) => (await command(teacher, device, "lock")).status)),
  };
}

test("a supervisor with no room controls all of the session's boards", async () => {
  const { lockBoth } = await supervisingTwoRooms({ hasRoom: false });

  expect(await lockBoth()).toEqual([201, 201]);
});

test("a supervisor with a room controls only its board, whatever their timetable says", async () => {
  const { lockBoth, teachInSecond } = await supervisingTwoRooms({ hasRoom: true });
  await teachInSecond();

  expect(await lockBoth()).toEqual([201, 403]);
});

test("a supervisor controls no board before the session starts", async () => {
  const { lockBoth } = await supervisingTwoRooms({ hasRoom: false, time: "08:01" });

  expect(await lockBoth()).toEqual([403, 403]);
});

test("the supervisor of a cancelled session controls no board", async () => {
  const { lockBoth } = await supervisingTwoRooms({ hasRoom: false, status: "cancelled" });

  expect(await lockBoth()).toEqual([403, 403]);
});
