import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import { setImmediate } from "node:timers/promises";
import { startSignIn } from "@chalkbell/backend/auth/sign-ins.js";
import { startFakeApi } from "@chalkbell/dev/fake-api/index.js";
import { openTestSchool } from "@chalkbell/dev/support/test-school.js";
import { DAY_MS } from "@chalkbell/shared/time.js";
import { focusManager } from "@tanstack/react-query";
import { afterAll, afterEach, describe, expect, onTestFinished, test, vi } from "vitest";
import { stageOf } from "../../src/services/photo-stages.js";
import { createServerLink } from "../../src/services/server-link.js";
import { createAccountStore } from "../../src/store/account.store.js";
import { diskOf, nodeHttp } from "../support/bare-phone.js";
import { standInCamera } from "../support/camera.js";
import { memoryStorage } from "../support/memory-storage.js";

const fake = await startFakeApi();
afterAll(fake.stop);
afterEach(() => {
  vi.useRealTimers();
  fake.requests.length = 0;
});

const eventually = (read) => expect.poll(read, { timeout: 20_000 });

async function phoneOf(user) {
  const storage = memoryStorage();
  await storage.setItem("profile", (await user.get("/me")).text);
  return {
    storage,
    secureStorage: await diskOf(fake, user),
    camera: standInCamera(),
    documents: { forgetShared: vi.fn() },
    newId: randomUUID,
  };
}

async function startOn(phone) {
  const server = createServerLink({ serverUrl: fake.url, http: nodeHttp });
  const account = createAccountStore({ phone, server });
  onTestFinished(account.start());
  await eventually(() => account.store.getState().isLoaded).toBe(true);
  return { ...account, ...account.store.getState().workspace };
}

test("after a day in the background, the app renews its token and learns of a new role", async () => {
  const { teacher, store } = await openTestSchool(fake);
  const account = await startOn(await phoneOf(teacher));
  await account.reloadProfile();
  focusManager.setFocused(false);
  vi.setSystemTime(Date.now() + DAY_MS);
  await store.users.patch({ id: teacher.id }, { role: "manager" });

  focusManager.setFocused(true);

  await eventually(() => account.store.getState().profile.user.role).toBe("manager");
});

test("photos that an ended licence held up are read once it is renewed", async () => {
  const { teacher, store } = await openTestSchool(fake, { licenceExpires: "2020-08-31" });
  const { photoQueue, reloadProfile } = await startOn(await phoneOf(teacher));
  await photoQueue.capture(async () => ["a sheet"], { examId: randomUUID() });
  await photoQueue.sync();
  await store.institution.update({ licenceExpires: "2099-08-31" });

  await reloadProfile();

  await eventually(() => photoQueue.photos.getState().map(stageOf)).not.toEqual(["unread"]);
});

test("a sign-in that ends while the app is still starting is not undone", async () => {
  const { teacher } = await openTestSchool(fake);
  const phone = { ...(await phoneOf(teacher)), secureStorage: memoryStorage() };
  let answerKeychain;
  vi.spyOn(phone.secureStorage, "getItem").mockReturnValueOnce(
    new Promise((resolve) => (answerKeychain = resolve)),
  );
  const server = createServerLink({ serverUrl: fake.url, http: nodeHttp });
  const send = vi.spyOn(server, "send");
  const account = createAccountStore({ phone, server });
  onTestFinished(account.start());
  const entering = account.enter(await startSignIn(fake.parts, teacher));
  await send.mock.results[0].value;
  await setImmediate();

  answerKeychain(null);

  await entering;
  await setImmediate();
  expect(account.store.getState().profile).toMatchObject({ user: { id: teacher.id } });
});

describe("signing out", () => {
  test("forgets the tokens", async () => {
    const phone = await phoneOf((await openTestSchool(fake)).teacher);

    await (await startOn(phone)).signOut();

    expect(phone.secureStorage.rows.size).toBe(0);
  });

  test("keeps no reply that arrives afterwards", async () => {
    const phone = await phoneOf((await openTestSchool(fake)).teacher);
    const { signOut, queryClient } = await startOn(phone);
    const queryFn = vi.fn(() => signOut().then(() => ["Ada Kaya"]));

    await queryClient.query({ queryKey: ["/students"], queryFn }).catch(() => {});
    await queryFn.mock.results[0].value;
    await setImmediate();

    expect([...phone.storage.rows.keys()]).toEqual([]);
  });

  test.each(["tokens", "profile"])(
    "is finished at the next start, if the app was killed with only the %s removed",
    async (removed) => {
      const phone = await phoneOf((await openTestSchool(fake)).teacher);
      const disks = [phone.storage, phone.secureStorage];
      for (const disk of disks) await disk.removeItem(removed);

      await startOn(phone);

      expect(disks.flatMap((disk) => [...disk.rows.keys()])).toEqual([]);
    },
  );

  test("deletes the shared files even if the keychain fails", async () => {
    const phone = await phoneOf((await openTestSchool(fake)).teacher);
    const { signOut } = await startOn(phone);
    vi.spyOn(phone.secureStorage, "removeItem").mockRejectedValue(new Error("Keychain"));

    await signOut().catch(() => {});

    expect(phone.documents.forgetShared).toHaveBeenCalled();
  });

  test("ends the sign-in on the server even if the keychain fails", async () => {
    const phone = await phoneOf((await openTestSchool(fake)).teacher);
    const { signOut } = await startOn(phone);
    vi.spyOn(phone.secureStorage, "removeItem").mockRejectedValue(new Error("Keychain"));

    await signOut().catch(() => {});

    expect(fake.requests).toContain("POST /oauth/revoke");
  });
});

// Phones hold rows like these. When a format changes, add a fixture and leave this one as it is.
describe("work stored by the first release", () => {
  const fixture = new URL("../fixtures/stored-work.json", import.meta.url);
  const rows = JSON.parse(readFileSync(fixture, "utf8"));
  const [readPhoto, refusedPhoto, typedPlans] = Object.values(rows);

  async function afterUpdate() {
    const { teacher } = await openTestSchool(fake);
    const phone = await phoneOf(teacher);
    for (const [key, row] of Object.entries(rows))
      await phone.storage.setItem(key.replace("USER", teacher.id), JSON.stringify(row));
    return startOn(phone);
  }

  test("its photos open whole", async () => {
    expect((await afterUpdate()).photoQueue.photos.getState()).toEqual([readPhoto, refusedPhoto]);
  });

  test("its unfinished plans open whole", async () => {
    expect((await afterUpdate()).unfinishedPlans.typed.getState()).toEqual(typedPlans);
  });
});
