import { dateIn } from "@chalkbell/shared/time.js";
import {
  choose,
  expectGone,
  expectShown,
  fill,
  goTo,
  openAs,
  pickMoment,
  tap,
} from "../support/app.js";
import { newSchool } from "../support/server.js";

test("acceptance check 11: a room cannot be deleted once the admin has scheduled a session in it", async () => {
  const { admin, institution, store, at } = await newSchool();
  await openAs(admin);

  await tap("Admin");
  await tap("Rooms: 0");
  await tap("Add rooms");
  await fill("Name", "A101");
  await tap("Save");
  await expectShown("A101");
  await tap("Back");

  await tap("Classes: 0");
  await tap("Add a class");
  await fill("Name", "9/A");
  await fill("Grade (1–12)", "9");
  await tap("Save");
  await expectShown("9/A");
  await tap("Back");

  await tap("Exams");
  await tap("New session");
  await fill("Title", "Biology");
  await pickMoment("Date", dateIn(at("09:00", { inDays: 2 }), institution.timeZone));
  await choose("Classes", ["9/A"]);
  await choose("Rooms", ["A101"]);
  await tap("Save and seat");
  await expectGone("Save and seat");

  await goTo("/manage/rooms");
  await tap("A101");
  await tap("Remove");

  await expectShown(/^This cannot be removed: the session of Biology on /);
  expect(await store.rooms.all()).toMatchObject([{ name: "A101", archived: false }]);
});
