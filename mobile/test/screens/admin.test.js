import { dateAfter, dateIn } from "@chalkbell/shared/time.js";
import { waitFor } from "@testing-library/react-native";
import {
  choose,
  expectGone,
  expectShown,
  fill,
  openAs,
  pickMoment,
  screen,
  searchFor,
  tap,
  turnOn,
} from "../support/app.js";
import { newSchool } from "../support/server.js";

async function saveAndLeave() {
  await tap("Save");
  await expectGone("Save");
}

async function resetTeachersPassword() {
  const { admin, teacher } = await newSchool();
  const phone = await openAs(admin, `/manage/users/${teacher.id}`);
  await tap("Reset password");
  await tap("Reset");
  await tap("Copy");
  const [copied] = phone.copyText.mock.lastCall;
  return { phone, password: copied.split("Temporary password: ")[1] };
}

test("the checklist counts the steps that the school has done", async () => {
  const { admin, addRoom } = await newSchool();
  await addRoom();

  await openAs(admin, "/admin");

  await expectShown("2 of 6 steps done");
});

test("an administrator is warned in the licence's last 30 days", async () => {
  const licenceExpires = dateAfter(dateIn(new Date(), "Europe/Istanbul"), 30);
  const { admin } = await newSchool({ licenceExpires });

  await openAs(admin, "/admin");

  await expectShown(/^The licence ends in \d+ days$/);
});

test("adding a user shows all that they need to sign in", async () => {
  const { admin, institution } = await newSchool();
  await openAs(admin, "/manage/users/new");

  await fill("Full name", "İpek Işık");
  await fill("Username", "İpek");
  await tap("Save");

  await expectShown("Temporary password");
  await expectShown(institution.code);
  await expectShown("ipek");
});

test("a reset password can be shared as a slip", async () => {
  const { phone, password } = await resetTeachersPassword();

  await tap("Share slip");

  await waitFor(() =>
    expect(phone.documents.sharePdf).toHaveBeenCalledWith({
      name: "Tuğba Şahin",
      html: expect.stringContaining(password),
    }),
  );
});

test("a temporary password is not kept on the phone", async () => {
  const { phone, password } = await resetTeachersPassword();

  await tap("Done");

  await expectGone(password);
  expect([...phone.storage.rows.values()].join()).not.toContain(password);
});

test("a search finds a student beyond the first page, without Turkish letters", async () => {
  const { admin, addClass, addStudent } = await newSchool();
  await addClass({ students: 120 });
  await addStudent({ fullName: "Zeynep IŞIK" });
  await openAs(admin, "/manage/students");

  await searchFor("isik");

  await expectShown("Zeynep IŞIK");
});

test("the next student to add starts in the class of the last", async () => {
  const { admin, addClass } = await newSchool();
  await addClass({ name: "9/A" });
  await openAs(admin, "/manage/students/new");

  await fill("Full name", "Ada Koç");
  await fill("Student number", "7");
  await choose("Class", "9/A");
  await turnOn("Then add another");
  await tap("Save");

  await waitFor(() => expect(screen.getByLabelText("Full name")).toHaveDisplayValue(""));
  expect(screen.getByLabelText("Class: 9/A")).toBeOnTheScreen();
});

test("the first student's form offers to add the class that it needs", async () => {
  await openAs((await newSchool()).admin, "/manage/students/new");

  await tap("Add a class");
  await fill("Name", "9/A");
  await fill("Grade (1–12)", "9");
  await tap("Save");
  await choose("Class", "9/A");

  expect(screen.getByLabelText("Class: 9/A")).toBeOnTheScreen();
});

test("thirty rooms with one blocked seat each are added in one save", async () => {
  const { admin, store } = await newSchool();
  await openAs(admin, "/manage/rooms/new");

  await fill("Name", "A101");
  await fill("How many", "30");
  await tap("Row 1, column 2, free");
  await saveAndLeave();

  const rooms = await store.rooms.all();
  expect(rooms).toHaveLength(30);
  expect(rooms.at(-1)).toMatchObject({ name: "A130", blockedSeats: ["1-2"] });
});

test("making a room smaller drops the blocked seats that fall outside it", async () => {
  const { admin, store, addRoom } = await newSchool();
  const { id } = await addRoom({ rows: 12, blockedSeats: ["5-1", "12-1"] });
  await openAs(admin, `/manage/rooms/${id}`);

  await fill("Rows", "1");
  await fill("Rows", "10");
  await saveAndLeave();

  expect(await store.rooms.getById(id)).toMatchObject({ rows: 10, blockedSeats: ["5-1"] });
});

test("a subject that nothing refers to is deleted after a question", async () => {
  const { admin, addSubject } = await newSchool();
  await addSubject({ name: "Latin" });
  await openAs(admin, "/manage/subjects");

  await tap("Latin");
  await tap("Remove");
  await tap("Delete");

  await expectShown("No subjects yet");
});

test("the question before deleting a subject counts its outcomes", async () => {
  const { admin, addSubject, addOutcome } = await newSchool();
  const { id: subjectId } = await addSubject({ name: "Latin" });
  await addOutcome({ subjectId });
  await addOutcome({ subjectId });
  await openAs(admin, "/manage/subjects");

  await tap("Latin");
  await tap("Remove");

  await expectShown(/Its 2 learning outcomes are deleted too/);
});

test("a room that a past exam used moves to the archive", async () => {
  const { admin, addRoom, addSession, at } = await newSchool();
  const room = await addRoom({ name: "A101" });
  await addSession({ roomIds: [room.id], start: at("09:00", { inDays: -2 }) });
  await openAs(admin, "/manage/rooms");

  await tap("A101");
  await tap("Remove");
  await expectShown("Archive A101?");
  await tap("Archive");
  await expectShown("No rooms yet");
  await tap("Archive");

  await expectShown("A101");
});

test("an archived student whose number was given away is restored with a new one", async () => {
  const { admin, store, addStudent } = await newSchool();
  const { id } = await addStudent({ number: "7" });
  await store.students.update(id, { archived: true });
  await addStudent({ number: "7", fullName: "Can Er" });
  await openAs(admin, `/manage/students/${id}`);

  await tap("Restore");
  await expectShown("Number 7 already belongs to Can Er");
  await fill("Student number", "8");
  await tap("Restore");

  await expectGone("Edit student");
  expect(await store.students.getById(id)).toMatchObject({ number: "8", archived: false });
});

test("a lesson added to a class's week shows in its room's week", async () => {
  const { admin, addClass, addRoom, addSubject } = await newSchool();
  await addClass({ name: "9/A" });
  await addRoom({ name: "A101" });
  await addSubject({ name: "Biology" });
  await openAs(admin, "/manage/timetable");
  await expectShown("9/A");

  await tap("Add a lesson");
  await choose("Teacher", "Tuğba Şahin");
  await choose("Subject", "Biology");
  await choose("Room", "A101");
  await saveAndLeave();
  await tap("Room");

  await expectShown("9/A · Tuğba Şahin");
});

test("moving a lesson's start keeps its length", async () => {
  const { admin, teacher, addLesson } = await newSchool();
  const { id } = await addLesson({ teacherId: teacher.id, startTime: "09:00", endTime: "09:45" });
  await openAs(admin, `/manage/lessons/${id}`);

  await pickMoment("Start", "10:30");

  await expectShown("11:15");
});

test("the time zone is chosen by searching the server's list", async () => {
  const { admin, store } = await newSchool();
  await openAs(admin, "/manage/institution");

  await tap("Time zone: Europe/Istanbul");
  await searchFor("new york");
  await tap("America/New York");
  await saveAndLeave();

  expect((await store.institution.get()).timeZone).toBe("America/New_York");
});

test("a renamed institution shows its new name at once", async () => {
  const { admin } = await newSchool();
  await openAs(admin, "/manage/institution");

  await fill("Name", "Göl Lisesi");
  await tap("Save");

  await expectShown("Göl Lisesi");
});
