import { waitFor } from "@testing-library/react-native";
import { range } from "es-toolkit";
import {
  choose,
  expectGone,
  expectShown,
  openAs,
  screen,
  searchFor,
  tap,
  turnOn,
} from "../support/app.js";
import { newSchool, server } from "../support/server.js";

const STUDENT_HEADER = "Class,Number,Full name";

function csv(lines, encoding = "utf8") {
  const formPart = new Blob([Buffer.from(lines.join("\n"), encoding)]);
  return { name: "list.csv", size: formPart.size, formPart };
}

async function pickFile(admin, kind, file) {
  const phone = await openAs(admin, `/manage/import?kind=${kind}`);
  phone.documents.pickFile.mockResolvedValue(file);
  await tap("Choose a file");
  return phone;
}

async function save(...confirmations) {
  for (const button of ["Save", ...confirmations]) await tap(button);
  await expectShown("The import is saved");
}

const liveStudents = async (store) =>
  (await store.students.all({ archived: false })).map((student) => student.fullName).sort();

async function importTeacher() {
  const { admin } = await newSchool();
  const phone = await pickFile(admin, "staff", csv(["Name", "Ali Öz"]));
  await save();
  return phone;
}

async function passwordOf(name, phone) {
  await tap(name);
  await tap("Copy");
  return phone.copyText.mock.lastCall[0].split("Temporary password: ")[1];
}

test("the chosen kind's template is shared as a workbook", async () => {
  const { admin } = await newSchool();
  const { documents } = await openAs(admin, "/manage/import");

  await tap("Staff");
  await tap("Share a template to fill in");

  await waitFor(() => expect(documents.shareFile).toHaveBeenCalled());
  const [{ name, bytes }] = documents.shareFile.mock.lastCall;
  expect([name, String.fromCharCode(...bytes.slice(0, 2))]).toEqual(["Chalkbell Staff.xlsx", "PK"]);
});

test("a file over the limit is refused without being sent", async () => {
  const { admin } = await newSchool();

  await pickFile(admin, "students", { ...csv([STUDENT_HEADER]), size: 10 * 1024 * 1024 + 1 });

  await expectShown("Too large: the limit is 10 MB");
  expect(server.requests).not.toContain("POST /api/imports/students");
});

test("the preview gives each problem its row", async () => {
  const { admin } = await newSchool();

  await pickFile(admin, "students", csv([STUDENT_HEADER, "9A,1,Ada Kaya", "9A,1,Can Öz"]));

  await expectShown("Row 3");
  await expectShown(/1 is already used in row 2$/);
});

test("the preview saves nothing", async () => {
  const { admin, store } = await newSchool();

  await pickFile(admin, "students", csv([STUDENT_HEADER, "9A,1,Ada Kaya"]));

  await expectShown("To add");
  expect(await liveStudents(store)).toEqual([]);
});

test("a search finds a row that is too far down to be drawn", async () => {
  const { admin } = await newSchool();
  const rows = range(1, 2000).map((number) => `9A,${number},Student ${number}`);
  await pickFile(admin, "students", csv([STUDENT_HEADER, ...rows, "9A,2000,IŞIK Demir"]));
  await expectShown("All · 2000");
  await expectGone("IŞIK Demir");

  await searchFor("isik");

  await expectShown("IŞIK Demir");
});

test("a file that is not UTF-8 is saved in the encoding that the user chooses", async () => {
  const { admin, store } = await newSchool();
  await pickFile(admin, "students", csv([STUDENT_HEADER, "9A,1,Ömer Çelik"], "latin1"));

  await choose("Encoding", "Turkish (Windows-1254)");
  await save();

  expect(await liveStudents(store)).toEqual(["Ömer Çelik"]);
});

test("a list that names no class goes into the class that the user chooses", async () => {
  const { admin, store, addClass } = await newSchool();
  const { id: classId } = await addClass({ name: "9/B" });
  await pickFile(admin, "students", csv(["Number,Full name", "1,Ada Kaya"]));

  await choose("Class", "9/B");
  await save();

  expect(await store.students.all()).toMatchObject([{ classId }]);
});

test("a number's new holder does not take over the old holder's record", async () => {
  const { admin, store, addStudent } = await newSchool();
  const { id } = await addStudent({ number: "1", fullName: "Ada Kaya" });
  await pickFile(admin, "students", csv([STUDENT_HEADER, "9A,1,Can Öz"]));

  await tap("1 conflict to settle");
  await tap("Different student");
  await tap("Done");
  await save("Archive and save");

  expect(await store.students.getById(id)).toMatchObject({ fullName: "Ada Kaya", archived: true });
  expect(await liveStudents(store)).toEqual(["Can Öz"]);
});

test("archiving all who are missing from one class's list spares the other classes", async () => {
  const { admin, store, addClass, addStudent } = await newSchool();
  const { id: classId } = await addClass({ name: "9A" });
  await addStudent({ classId, fullName: "Ada Kaya" });
  await addStudent({ fullName: "Ece Sarı" });
  await pickFile(admin, "students", csv([STUDENT_HEADER, "9A,1,Can Öz"]));

  await tap("1 student of these classes is not in the file");
  await tap("Select all");
  await tap("Done");
  await save("Archive and save");

  expect(await liveStudents(store)).toEqual(["Can Öz", "Ece Sarı"]);
});

describe("a new term's timetable", () => {
  async function pickNewTerm() {
    const { admin, teacher, store, addLesson } = await newSchool();
    await addLesson({ teacherId: teacher.id, day: 1 });
    const lines = ["Teacher,Class,Subject,Day,Start,End", "Tuğba Şahin,9A,Art,Friday,10:00,10:40"];
    await pickFile(admin, "timetable", csv(lines));
    await expectShown("To add");
    return store;
  }

  test("replaces the old one when asked to", async () => {
    const store = await pickNewTerm();

    await turnOn("Replace the timetable");
    await save("Delete and save");

    expect(await store.lessons.all()).toMatchObject([{ day: 5 }]);
  });

  test("cannot be saved with a choice whose preview failed", async () => {
    await pickNewTerm();
    server.setFault({ status: 500, path: "/api/imports" });

    await turnOn("Replace the timetable");

    await expectShown("Retry");
    await expectGone("Save");
  });
});

describe("the staff's temporary passwords", () => {
  test("can still be shared as slips after a stray Back", async () => {
    const phone = await importTeacher();

    await tap("Back");
    await tap("Stay");
    await tap("Share the slip as PDF");

    await waitFor(() => expect(phone.documents.sharePdf).toHaveBeenCalled());
    const [{ html }] = phone.documents.sharePdf.mock.lastCall;
    expect(html).toContain(await passwordOf("Ali Öz", phone));
  });

  test("are issued again when the save's reply is lost", async () => {
    const { passwordMatches } = await importInNode("@chalkbell/backend/auth/secrets.js");
    const { admin, store } = await newSchool();
    const phone = await pickFile(admin, "staff", csv(["Name", "Ali Öz"]));
    await expectShown("To add");
    server.setFault({ loseReplies: true, path: "/api/imports", times: 1 });

    await tap("Save");
    await expectShown("The server did not answer");
    await tap("Save again");
    await expectShown("The import is saved");

    const { id } = await store.users.findFirst({ username: "ali.oz" });
    const { hash } = await store.passwords.findForUser(id);
    expect(await passwordMatches(await passwordOf("Ali Öz", phone), hash)).toBe(true);
  });

  test("arrive even if the save is resent without the app knowing", async () => {
    const { admin } = await newSchool();
    const { http } = await pickFile(admin, "staff", csv(["Name", "Ali Öz"]));
    await expectShown("To add");
    const send = http.request;
    http.request = (request) => send(request).then(() => send(request));

    await save();

    await expectShown("Share the slip as PDF");
  });

  test("are not abandoned by a Back while the save is on its way", async () => {
    const { admin } = await newSchool();
    const phone = await pickFile(admin, "staff", csv(["Name", "Ali Öz"]));
    await expectShown("To add");
    let deliver;
    const delivery = new Promise((resolve) => (deliver = resolve));
    phone.http.interceptors.response.use((reply) => delivery.then(() => reply));

    await tap("Save");
    await screen.findByRole("button", { name: "Save", busy: true });
    await tap("Back");
    deliver();

    await expectShown("Share the slip as PDF");
  });

  test("leave no copy on the phone", async () => {
    const phone = await importTeacher();
    const password = await passwordOf("Ali Öz", phone);
    await tap("Close");

    await tap("Done");
    await tap("Leave");

    await waitFor(() => expect(phone.documents.forgetShared).toHaveBeenCalled());
    expect([...phone.storage.rows.values()].join()).not.toContain(password);
  });
});
