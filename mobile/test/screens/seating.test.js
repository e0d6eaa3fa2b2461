import { act, waitFor } from "@testing-library/react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import * as reanimated from "react-native-reanimated";
import * as seatWords from "../../src/components/seating/seat-words.js";
import { expectShown, goTo, launch, openAs, screen, tap } from "../support/app.js";
import { clearanceOf } from "../support/native-events.js";
import { newSchool, server } from "../support/server.js";
import { ordinaryCallsOf } from "../support/worklets.js";

/** Ada and Berk sit in A101 and Can in A102, which the teacher supervises. Each room is 1x3. */
async function examSession({ isSeated = true } = {}) {
  const school = await newSchool();
  const { manager, teacher, addRoom, addClass, addStudent, addSession } = school;
  const first = await addRoom({ name: "A101", rows: 1, cols: 3 });
  const second = await addRoom({ name: "A102", rows: 1, cols: 3 });
  const { id: classId } = await addClass({ name: "9A" });
  const enrol = (fullName) => addStudent({ classId, fullName });
  const [ada, berk, can] = await Promise.all(["Ada Kaya", "Berk Uçar", "Can Öz"].map(enrol));
  const session = await addSession({
    classIds: [classId],
    roomIds: [first.id, second.id],
    supervisorIds: [teacher.id],
    duties: [{ roomId: second.id, supervisorId: teacher.id }],
  });
  const path = `/sessions/${session.id}`;

  const savedPlan = async () => (await manager.get(`${path}/seating`)).body;
  const savedSeatOf = async ({ id }) =>
    (await savedPlan()).seats.find((seat) => seat.studentId === id);
  const savedAttendance = async () =>
    (await savedPlan()).students.map((student) => student.attendance);
  const seats = [
    { roomId: first.id, row: 1, col: 1, studentId: ada.id },
    { roomId: first.id, row: 1, col: 3, studentId: berk.id },
    { roomId: second.id, row: 1, col: 1, studentId: can.id },
  ];
  const saveSeats = (version) => manager.put(`${path}/seating`, { version, seats }).expect(200);
  if (isSeated) await saveSeats(0);

  return { ...school, path, second, ada, enrol, saveSeats, savedSeatOf, savedAttendance };
}

const seatOf = (name) => new RegExp(`^Row \\d+, column \\d+: ${name}`);
const EMPTY_SEAT = "Row 1, column 2: Empty seat";

async function moveAdaAlong() {
  await tap(seatOf("Ada"));
  await tap(EMPTY_SEAT);
}

async function savePlan() {
  await tap("Save");
  await expectShown("Seating plan saved");
}

describe("the seating plan", () => {
  test("two taps swap students across rooms", async () => {
    const { manager, path, second, ada, savedSeatOf } = await examSession();
    await openAs(manager, `${path}/seating`);

    await tap(seatOf("Ada"));
    await tap("A102 · 1/3");
    await tap(seatOf("Can"));
    await savePlan();

    expect(await savedSeatOf(ada)).toMatchObject({ roomId: second.id, col: 1 });
  });

  test("a dragged student lands on the seat under the finger", async () => {
    const { manager, path } = await examSession();
    await openAs(manager, `${path}/seating`);
    const left = clearanceOf(await screen.findByLabelText(EMPTY_SEAT), "left");

    const fingerAt = [0, 0, left, left].map((x) => ({ x: x + 10, y: 10 }));
    await act(async () => fireGestureHandler(getByGestureTestId("seat-drag"), fingerAt));

    expect(await screen.findByLabelText(/^Row 1, column 2: Ada/)).toBeOnTheScreen();
  });

  describe("while a seat is dragged", () => {
    afterEach(() => jest.restoreAllMocks());

    async function dragHandlers() {
      const { manager, path } = await examSession();
      await openAs(manager, `${path}/seating`);
      await expectShown("Berk U.");
      return getByGestureTestId("seat-drag").handlers;
    }

    test("no other seat is drawn again", async () => {
      const { onStart, onUpdate } = await dragHandlers();
      const drawName = jest.spyOn(seatWords, "nameLinesOnSeat");

      await act(async () => onStart({ x: 10, y: 10 }));
      await act(async () => onUpdate({ x: 120, y: 10 }));

      expect(drawName.mock.calls).toEqual([["Ada Kaya"]]);
    });

    test("the UI thread calls only worklets", async () => {
      const useAnimatedStyle = jest.spyOn(reanimated, "useAnimatedStyle");

      const { onStart, onUpdate, onEnd } = await dragHandlers();

      const [[overTarget], [atFinger]] = useAnimatedStyle.mock.calls;
      const worklets = [onStart, onUpdate, onEnd, overTarget, atFinger];
      expect(worklets.flatMap((worklet) => ordinaryCallsOf(worklet))).toEqual([]);
    });
  });

  test("Auto-seat leaves a student where they were pinned", async () => {
    const { manager, path, ada, savedSeatOf } = await examSession();
    await openAs(manager, `${path}/seating`);
    await moveAdaAlong();

    await tap(seatOf("Ada"));
    await tap("Pin");
    await tap("Auto-seat");
    await expectShown("No classmates side by side");
    await savePlan();

    expect(await savedSeatOf(ada)).toMatchObject({ col: 2, pinned: true });
  });

  test("'Seat the rest' seats a newcomer", async () => {
    const { manager, path, enrol } = await examSession();
    await enrol("Defne Er");
    await openAs(manager, `${path}/seating`);
    await expectShown("1 student has no seat");

    await tap("Seat the rest");

    await expectShown("4 / 6 seats");
  });

  test("a newcomer can be placed by hand", async () => {
    const { manager, path, enrol } = await examSession();
    await enrol("Defne Er");
    await openAs(manager, `${path}/seating`);

    await tap("Place by hand");
    await tap("Defne Er");
    await tap(EMPTY_SEAT);

    expect(screen.getByLabelText(/^Row 1, column 2: Defne Er/)).toBeOnTheScreen();
  });

  test("edits outlive someone else's save, and replace it once the manager agrees", async () => {
    const { manager, path, ada, saveSeats, savedSeatOf } = await examSession();
    await openAs(manager, `${path}/seating`);
    await moveAdaAlong();
    await saveSeats(1);

    await tap("Save");
    await tap("OK");
    await tap("Keep mine");
    await savePlan();

    expect(await savedSeatOf(ada)).toMatchObject({ col: 2 });
  });

  test("sharing a changed plan saves it first", async () => {
    const { manager, path, ada, savedSeatOf } = await examSession();
    const { documents } = await openAs(manager, `${path}/seating`);
    await moveAdaAlong();

    await tap("Share as PDF");
    await tap("Whole print pack");
    await tap("Save and share");

    await waitFor(() => expect(documents.sharePdf).toHaveBeenCalled());
    expect(documents.sharePdf.mock.calls[0][0].html).toContain("Signature list");
    expect(await savedSeatOf(ada)).toMatchObject({ col: 2 });
  });

  test("a teacher starts at their own room", async () => {
    const { teacher, path } = await examSession();

    await openAs(teacher, `${path}/seating`);

    await expectShown("Can Ö.");
  });

  test("a teacher is offered nothing to edit", async () => {
    const { teacher, path } = await examSession();

    await openAs(teacher, `${path}/seating`);

    await expectShown("Tap a seat to see who sits there.");
    expect(screen.queryByText("Auto-seat")).toBeNull();
  });

  test("finding a student opens their room with their seat chosen", async () => {
    const { teacher, path } = await examSession();
    await openAs(teacher, `${path}/seating`);

    await tap("Find a student");
    await tap("Berk Uçar");

    expect(screen.getByLabelText(seatOf("Berk"))).toBeSelected();
  });

  test("a plan that was opened before is read offline after a restart", async () => {
    const { teacher, path } = await examSession();
    const phone = await openAs(teacher, `${path}/seating`);
    await expectShown("Can Ö.");
    await waitFor(() => expect([...phone.storage.rows.values()].join()).toContain("Can Öz"));
    screen.unmount();
    server.setFault({ offline: true });

    await launch(phone);
    await goTo(`${path}/seating`);

    await expectShown("Can Ö.");
  });
});

describe("the register", () => {
  test("a tapped seat is absent, the rest of its room present, and other rooms untouched", async () => {
    const { manager, path, savedAttendance } = await examSession();
    await openAs(manager, `${path}/register`);

    await tap(seatOf("Ada"));
    await tap("Save: 1 present, 1 absent");

    await expectShown("Saved: 1 present, 1 absent");
    expect(await savedAttendance()).toEqual(["absent", "present", null]);
  });

  test("a session with no plan is registered from a list", async () => {
    const { teacher, path, savedAttendance } = await examSession({ isSeated: false });
    await openAs(teacher, `${path}/register`);

    await tap("Berk Uçar");
    await tap("Save: 2 present, 1 absent");

    await expectShown("Register saved for 9A");
    expect(await savedAttendance()).toEqual(["present", "absent", "present"]);
  });

  test("taps outlive a save that fails", async () => {
    const { teacher, path } = await examSession();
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
    const { manager, path } = await examSession();

    await openAs(manager, `${path}/absent`);

    await expectShown("A102 · Tuğba Şahin");
  });

  test("a make-up starts with just the absent students", async () => {
    const { manager, path, ada } = await examSession();
    await manager.put(`${path}/register`, {
      entries: [{ studentId: ada.id, attendance: "absent" }],
    });
    await openAs(manager, `${path}/absent`);
    await expectShown("Ada Kaya");

    await tap("Schedule a make-up for 1 student");

    await expectShown("0 seats for 1 student");
  });
});
