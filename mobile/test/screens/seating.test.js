import { act, waitFor } from "@testing-library/react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import * as reanimated from "react-native-reanimated";
import * as seatWords from "../../src/components/seating/seat-words.js";
import { expectShown, goTo, openAs, restartOffline, screen, tap } from "../support/app.js";
import { clearanceOf } from "../support/native-events.js";
import { seatedSession, seatOf } from "../support/seating.js";
import { ordinaryCallsOf } from "../support/worklets.js";

const EMPTY_SEAT = "Row 1, column 2: Empty seat";

async function moveAdaAlong() {
  await tap(seatOf("Ada"));
  await tap(EMPTY_SEAT);
}

async function savePlan() {
  await tap("Save");
  await expectShown("Seating plan saved");
}

test("two taps swap students across rooms", async () => {
  const { manager, path, second, ada, savedSeatOf } = await seatedSession();
  await openAs(manager, `${path}/seating`);

  await tap(seatOf("Ada"));
  await tap("A102 · 1/3");
  await tap(seatOf("Can"));
  await savePlan();

  expect(await savedSeatOf(ada)).toMatchObject({ roomId: second.id, col: 1 });
});

test("a dragged student lands on the seat under the finger", async () => {
  const { manager, path } = await seatedSession();
  await openAs(manager, `${path}/seating`);
  const left = clearanceOf(await screen.findByLabelText(EMPTY_SEAT), "left");

  const fingerAt = [0, 0, left, left].map((x) => ({ x: x + 10, y: 10 }));
  await act(async () => fireGestureHandler(getByGestureTestId("seat-drag"), fingerAt));

  expect(await screen.findByLabelText(/^Row 1, column 2: Ada/)).toBeOnTheScreen();
});

describe("while a seat is dragged", () => {
  afterEach(() => jest.restoreAllMocks());

  async function dragHandlers() {
    const { manager, path } = await seatedSession();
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
  const { manager, path, ada, savedSeatOf } = await seatedSession();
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
  const { manager, path, enrol } = await seatedSession();
  await enrol("Defne Er");
  await openAs(manager, `${path}/seating`);
  await expectShown("1 student has no seat");

  await tap("Seat the rest");

  await expectShown("4 / 6 seats");
});

test("a newcomer can be placed by hand", async () => {
  const { manager, path, enrol } = await seatedSession();
  await enrol("Defne Er");
  await openAs(manager, `${path}/seating`);

  await tap("Place by hand");
  await tap("Defne Er");
  await tap(EMPTY_SEAT);

  expect(screen.getByLabelText(/^Row 1, column 2: Defne Er/)).toBeOnTheScreen();
});

test("edits outlive someone else's save, and replace it once the manager agrees", async () => {
  const { manager, path, ada, saveSeats, savedSeatOf } = await seatedSession();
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
  const { manager, path, ada, savedSeatOf } = await seatedSession();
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
  const { teacher, path } = await seatedSession();

  await openAs(teacher, `${path}/seating`);

  await expectShown("Can Ö.");
});

test("a teacher is offered nothing to edit", async () => {
  const { teacher, path } = await seatedSession();

  await openAs(teacher, `${path}/seating`);

  await expectShown("Tap a seat to see who sits there.");
  expect(screen.queryByText("Auto-seat")).toBeNull();
});

test("finding a student opens their room with their seat chosen", async () => {
  const { teacher, path } = await seatedSession();
  await openAs(teacher, `${path}/seating`);

  await tap("Find a student");
  await tap("Berk Uçar");

  expect(screen.getByLabelText(seatOf("Berk"))).toBeSelected();
});

test("a plan that was opened before is read offline after a restart", async () => {
  const { teacher, path } = await seatedSession();
  const phone = await openAs(teacher, `${path}/seating`);
  await expectShown("Can Ö.");

  await restartOffline(phone, `${path}/seating`);
  await goTo(`${path}/seating`);

  await expectShown("Can Ö.");
});
