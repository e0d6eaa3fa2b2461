import { randomUUID } from "node:crypto";
import { MINUTE_MS } from "@chalkbell/shared/time.js";
import { afterEach, describe, expect, test, vi } from "vitest";
import { openPhotoQueue } from "../../src/services/photo-queue.js";
import { checkedAgainst, stageOf } from "../../src/services/photo-stages.js";
import { RequestFailure } from "../../src/services/server-link.js";
import { standInCamera } from "../support/camera.js";
import { memoryStorage } from "../support/memory-storage.js";

afterEach(() => vi.useRealTimers());

const unreachable = new RequestFailure(0, { code: "unreachable" });
const target = { examId: "physics" };

const newPhone = () => ({ storage: memoryStorage(), camera: standInCamera(), newId: randomUUID });

/** A shot is text here, and this server reads any but "blurred", "poison" and "endless". */
const reader = {
  async postForm(url, { photo }) {
    const shot = await photo.text();
    if (shot === "blurred") throw new RequestFailure(422, { code: "photo_blurred" });
    if (shot === "poison") throw new RequestFailure(500);
    if (shot === "endless") throw unreachable;
    return { url, shot };
  },
};
const offline = { postForm: () => Promise.reject(unreachable) };

const open = (phone, api, userId = "tugba") =>
  openPhotoQueue({ phone, api, userId, isOnline: () => api !== offline });

const picking = (shots) => async () => shots;

async function stagesAfterSync(queue) {
  await queue.sync();
  return queue.photos.getState().map(stageOf);
}

test("a photo that the server refuses or fails on does not stop those behind it", async () => {
  const queue = await open(newPhone(), reader);

  await queue.capture(picking(["blurred", "poison", "sharp"]), target);

  expect(await stagesAfterSync(queue)).toEqual(["refused", "refused", "read"]);
});

test("a photo that never gets an answer goes behind the others", async () => {
  const queue = await open(newPhone(), reader);
  await queue.capture(picking(["endless", "sharp"]), target);
  await queue.sync();

  vi.setSystemTime(Date.now() + MINUTE_MS);
  await queue.sync();

  expect(await stagesAfterSync(queue)).toEqual(["read", "unread"]);
});

test("a photo that is read again does not displace the sheet being checked", async () => {
  const phone = newPhone();
  const queue = await open(phone, reader);
  await queue.capture(picking(["poison", "being checked"]), target);
  await queue.sync();
  const [{ id }] = queue.photos.getState();
  phone.camera.kept.set(id, "read again");

  await queue.readAgain(id);

  const shots = queue.photos.getState().map(({ reading }) => reading.shot);
  expect(shots).toEqual(["being checked", "read again"]);
});

describe("a shot that the phone cannot open", () => {
  async function pickedBeforeAnother() {
    const phone = newPhone();
    vi.spyOn(phone.camera, "keep").mockRejectedValueOnce(new Error("Damaged"));
    const queue = await open(phone, reader);
    return { queue, outcome: await queue.capture(picking(["damaged", "sharp"]), target) };
  }

  test("is counted", async () => {
    expect((await pickedBeforeAnother()).outcome).toEqual({ keptCount: 1, lostCount: 1 });
  });

  test("does not stop the rest", async () => {
    expect(await stagesAfterSync((await pickedBeforeAnother()).queue)).toEqual(["read"]);
  });
});

test("a photo whose row does not fit on the disk leaves no file behind", async () => {
  const phone = newPhone();
  const queue = await open(phone, reader);

  await queue.capture(async () => {
    vi.spyOn(phone.storage, "setItem").mockRejectedValue(new Error("Disk full"));
    return ["sharp"];
  }, target);

  expect(phone.camera.kept.size).toBe(0);
});

test("a photo survives a kill just after its file was moved", async () => {
  const phone = newPhone();
  const before = await open(phone, reader);
  vi.spyOn(phone.camera, "keep").mockImplementationOnce((shot, id) => {
    phone.camera.kept.set(id, shot);
    return new Promise(() => {});
  });
  before.capture(picking(["sharp"]), target);
  await vi.waitUntil(() => phone.camera.kept.size === 1);

  const after = await open(phone, reader);

  expect(await stagesAfterSync(after)).toEqual(["read"]);
});

test("a shot that cannot be opened is not queued at the next start", async () => {
  const phone = newPhone();
  vi.spyOn(phone.camera, "keep").mockRejectedValue(new Error("Not a picture"));
  await (await open(phone, reader)).capture(picking(["broken"]), target);

  const after = await open(phone, reader);

  expect(await stagesAfterSync(after)).toEqual([]);
});

test("photos taken offline are read at their owner's next sign-in", async () => {
  const phone = newPhone();
  const before = await open(phone, offline);
  await before.capture(picking(["first", "second"]), target);
  expect(await stagesAfterSync(before)).toEqual(["unread", "unread"]);
  before.close();

  expect(await stagesAfterSync(await open(phone, reader))).toEqual(["read", "read"]);
});

test("another account on the same phone gets none of them", async () => {
  const phone = newPhone();
  await (await open(phone, offline)).capture(picking(["sharp"]), target);

  expect(await stagesAfterSync(await open(phone, reader, "murat"))).toEqual([]);
});

test("a reading outlives a restart, so that it can be checked offline", async () => {
  const phone = newPhone();
  const before = await open(phone, reader);
  await before.capture(picking(["sharp"]), target);
  await before.sync();

  expect(await stagesAfterSync(await open(phone, offline))).toEqual(["read"]);
});

describe("a shot taken while the app was killed", () => {
  async function killedBehindCamera() {
    const phone = newPhone();
    const queue = await open(phone, reader);
    const neverCloses = vi.fn(() => new Promise(() => {}));
    queue.capture(neverCloses, target);
    await vi.waitFor(() => expect(neverCloses).toHaveBeenCalled());
    phone.camera.orphaned.push("sharp");
    return phone;
  }

  test("is read for the exam that was being scanned", async () => {
    const queue = await open(await killedBehindCamera(), reader);

    await queue.sync();

    expect(queue.photos.getState()).toMatchObject([
      { reading: { url: "/exams/physics/scans", shot: "sharp" } },
    ]);
  });

  test("is kept before the camera is reset, which may reload the app", async () => {
    const phone = await killedBehindCamera();
    const reset = vi.spyOn(phone.camera, "reset").mockReturnValueOnce(new Promise(() => {}));
    await open(phone, offline);
    await vi.waitFor(() => expect(reset).toHaveBeenCalled());

    expect(await stagesAfterSync(await open(phone, reader))).toEqual(["read"]);
  });

  test("does not go to another account, whose own scanning had ended", async () => {
    const phone = await killedBehindCamera();
    await (await open(phone, reader, "murat")).capture(picking([]), target);

    expect(await stagesAfterSync(await open(phone, reader, "murat"))).toEqual([]);
  });
});

test("a photo that is discarded while it is being read leaves nothing behind", async () => {
  const phone = newPhone();
  const queue = await open(phone, {
    async postForm() {
      await queue.discard(queue.photos.getState()[0].id);
      return { answers: [] };
    },
  });

  await queue.capture(picking(["sharp"]), target);

  expect(await stagesAfterSync(queue)).toEqual([]);
  expect([phone.storage.rows.size, phone.camera.kept.size]).toEqual([0, 0]);
});

test("a reading whose key has gained a question since is out of date", () => {
  const photo = { reading: { paperId: "paper", studentId: "ada", answers: ["A"] } };

  const { problem } = checkedAgainst({ paper: { questions: [{ no: 1 }, { no: 2 }] } }, photo);

  expect(problem).toEqual({ code: "sheet_out_of_date", details: { studentId: "ada" } });
});
