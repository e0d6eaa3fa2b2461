import { expect, test } from "vitest";
import { newSchool } from "../support/backend.js";

test("the database itself refuses a double booking", async () => {
  const { store, addSession } = await newSchool();
  const first = await addSession();
  const second = await addSession();

  const booking = store.sessions.replaceBookings([{ ...second, roomIds: first.roomIds }]);

  await expect(booking).rejects.toMatchObject({ constraint: "no_double_booking" });
});
