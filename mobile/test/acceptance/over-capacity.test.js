import { expectShown, openAs, screen, tap } from "../support/app.js";
import { newSchool } from "../support/server.js";
import { kinds } from "../../src/theme/index.js";

test("acceptance check 3: 30 students in 28 seats show a red 30/28 banner, and saving is blocked", async () => {
  const { manager, addRoom, addClass, addSession } = await newSchool();
  const room = await addRoom({ rows: 5, cols: 6, blockedSeats: ["1-6", "5-1"] });
  const classGroup = await addClass({ students: 30 });
  const session = await addSession({ roomIds: [room.id], classIds: [classGroup.id] });
  await openAs(manager, `/sessions/${session.id}/seating`);

  await tap("Auto-seat");

  await expectShown("28 / 28 seats");
  expect(screen.getByText(/^Over capacity: 30\/28/)).toHaveStyle({ color: kinds.bad.figure });
  expect(screen.getByRole("button", { name: "Save" })).toBeDisabled();
});
