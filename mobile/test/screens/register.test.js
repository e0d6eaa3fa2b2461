import { expectShown, openAs, screen, tap } from "../support/app.js";
import { seatedSession, seatOf } from "../support/seating.js";
import { server } from "../support/server.js";

describe("the register", () => {
  test("a tapped seat is absent, the rest of its room present, and other rooms untouched", async () => {
    const { manager, path, savedAttendance } = await seatedSession();
    await openAs(manager, `${path}/register`);

    await tap(seatOf("Ada"));
    await tap("Save: 1 present, 1 absent");

    await expectShown("Saved: 1 present, 1 absent");
    expect(await savedAttendance()).toEqual(["absent", "present", null]);
  });

  test("a session with no plan is registered from a list", async () => {
    const { teacher, path, savedAttendance } = await seatedSession({ isSeated: false });
    await openAs(teacher, `${path}/register`);

    await tap("Berk Uçar");
    await tap("Save: 2 present, 1 absent");

    await expectShown("Register saved for 9A");
    expect(await savedAttendance()).toEqual(["present", "absent", "present"]);
  });

  test("taps outlive a save that fails", async () => {
    const { teacher, path } = await seatedSession();
    await openAs(teacher, `${path}/register`);
    await tap(seatOf("Can"));
    server.setFault({ offline: true });

    await tap("Save: 0 present, 1 absent");

    await expectShown(/^Saving this needs a connection/);
    expect(screen.getByLabelText(/Can Öz, 9A, Absent$/)).toBeOnTheScreen();
  });
});

describe("who is absent", () => {
  test("a room that has not taken the register is named with its supervisor", async () => {
    const { manager, path } = await seatedSession();

    await openAs(manager, `${path}/absent`);

    await expectShown("A102 · Tuğba Şahin");
  });

  test("a make-up starts with just the absent students", async () => {
    const { manager, path, ada } = await seatedSession();
    await manager.put(`${path}/register`, {
      entries: [{ studentId: ada.id, attendance: "absent" }],
    });
    await openAs(manager, `${path}/absent`);
    await expectShown("Ada Kaya");

    await tap("Schedule a make-up for 1 student");

    await expectShown("0 seats for 1 student");
  });
});
