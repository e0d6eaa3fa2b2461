import { dateIn } from "@chalkbell/shared/time.js";
import {
  choose,
  expectShown,
  fill,
  launch,
  openAs,
  pickMoment,
  screen,
  tap,
} from "../support/app.js";
import { newPhone } from "../support/phone.js";
import { givePassword, newSchool, PASSWORD } from "../support/server.js";

test("acceptance check 1: an expired licence shows 'Licence inactive' and no tabs", async () => {
  const school = await newSchool({ licenceExpires: "2020-08-31" });
  await givePassword(school, school.teacher);
  const phone = await newPhone();
  phone.signInBrowser.login = { username: "teacher", password: PASSWORD };
  await launch(phone);

  await fill("Institution code", school.institution.code);
  await tap("Sign in");

  await expectShown("Licence inactive – contact your administrator");
  expect(screen.queryByText("Exams")).toBeNull();
});

test("acceptance check 2: a second session in a room at 09:30 shows the clash and is not saved", async () => {
  const { manager, store, addRoom, addExam, addSession, at, institution } = await newSchool();
  const room = await addRoom({ name: "A101" });
  const start = at("09:00", { inDays: 1 });
  await addSession({ roomIds: [room.id], start, durationMin: 60 });
  await addExam({ title: "Biology" });
  await openAs(manager);

  await tap("New session");
  await choose("Exam", "Biology");
  await pickMoment("Date", dateIn(start, institution.timeZone));
  await pickMoment("Start", "09:30");
  await choose("Rooms", ["A101"]);
  await tap("Save and seat");

  await expectShown(/^Room clash: A101 is booked for .* 09:00–10:00$/);
  expect(await store.sessions.count()).toBe(1);
});
