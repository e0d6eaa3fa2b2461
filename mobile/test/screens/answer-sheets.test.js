import { expectGone, expectShown, openAs, tap } from "../support/app.js";
import { examForKeys, paste, saveKey } from "../support/keys.js";

async function studentsShared({ documents }) {
  await expectShown("PDF made");
  const [{ html }] = documents.sharePdf.mock.lastCall;
  return new Set(html.match(/Student \d+/g)).size;
}

test("one tap shares a room's sheets", async () => {
  const { manager, teacher, sessionPath } = await examForKeys({ correct: "AB" });
  const { seats } = (await manager.post(`${sessionPath}/seating/auto`)).body;
  await manager.put(`${sessionPath}/seating`, { version: 0, seats }).expect(200);
  const phone = await openAs(teacher, `${sessionPath}/answer-sheets`);

  await tap("A101");

  expect(await studentsShared(phone)).toBe(3);
});

test("more than 60 sheets are shared in parts", async () => {
  const { manager, sessionPath } = await examForKeys({ correct: "AB", students: 62 });
  const phone = await openAs(manager, `${sessionPath}/answer-sheets`);

  await tap("9A");
  await tap("Sheets 61–62");

  expect(await studentsShared(phone)).toBe(2);
});

test("a missing key is written on the way to printing", async () => {
  const { manager, sessionPath } = await examForKeys();
  await openAs(manager, `${sessionPath}/answer-sheets`);

  await tap("Write the answer key");
  await paste("AB");
  await saveKey();

  await expectShown("By class");
  await expectGone("No key");
});
