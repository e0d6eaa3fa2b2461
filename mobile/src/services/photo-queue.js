import { Mutex, sortBy } from "es-toolkit";
import { createStore } from "zustand";
import { trackFailureRuns } from "./failure-runs.js";
import { stageOf } from "./photo-stages.js";
import { rowsUnder, storedJson } from "./stored-json.js";

const PHOTO_FORMAT = 1;

// These say nothing about the photo, and would stop every other one too.
const HOLD_UPS = ["unreachable", "not_signed_in", "licence_inactive"];

const inOrder = (photos) => sortBy(photos, ["sequence"]);
const isUnread = (photo) => stageOf(photo) === "unread";

/*
 * A photo is one answer sheet between the camera and the outbox, in a storage row of its own:
 *   id        also names its file
 *   target    `{ examId, sessionId, examTitle }`, what was being scanned
 *   sequence  its place in the queue
 *   reading   what the server read on it, which awaits the teacher's check
 *   problem   `{ code, details }` once refused
 */

/** One user's photos of answer sheets. `photos` is a store that holds them as an array, oldest first. */
export async function openPhotoQueue({ phone, api, userId, isOnline }) {
  const { storage, camera, newId } = phone;
  const prefix = `photo.${userId}.`;
  const rowOf = (id) => storedJson(storage, prefix + id);
  const lastTarget = storedJson(storage, `photo-target.${userId}`);

  const stored = (await rowsUnder(storage, prefix)).map(([, text]) => JSON.parse(text));
  const photos = createStore(() => inOrder(stored));
  const uploading = new Mutex();
  const failureRuns = trackFailureRuns();
  let isClosed = false;

  const lastPlace = () => (photos.getState().at(-1)?.sequence ?? 0) + 1;

  async function update(id, changes) {
    const list = photos
      .getState()
      .map((photo) => (photo.id === id ? { ...photo, ...changes } : photo));
    const updated = list.find((photo) => photo.id === id);
    if (!updated || isClosed) return;
    photos.setState(inOrder(list), true);
    // On a full disk the row stays as it was, and the photo is read again after a restart.
    await rowOf(id)
      .write(updated)
      .catch(() => {});
  }

  async function read({ id, target }) {
    try {
      const photo = await camera.formPart(id);
      return { reading: await api.postForm(`/exams/${target.examId}/scans`, { photo }) };
    } catch ({ code, details }) {
      return { problem: { code, details } };
    }
  }

  async function noteUnanswered({ id }) {
    failureRuns.note(id);
    if (failureRuns.isStuck(id)) await update(id, { sequence: lastPlace() });
  }

  const firstUnread = () =>
    isClosed || !isOnline() ? undefined : photos.getState().find(isUnread);

  async function readAll() {
    await uploading.acquire();
    for (let photo = firstUnread(); photo; photo = firstUnread()) {
      const outcome = await read(photo);
      const code = outcome.problem?.code;
      if (code === "unreachable") await noteUnanswered(photo);
      if (HOLD_UPS.includes(code)) break;
      await update(photo.id, outcome);
    }
    uploading.release();
  }

  async function keep(shot, target) {
    const photo = { format: PHOTO_FORMAT, id: newId(), target, sequence: lastPlace() };
    await camera.keep(shot, photo.id);
    await rowOf(photo.id).write(photo);
    photos.setState((list) => [...list, photo], true);
    if (!uploading.isLocked) readAll();
  }

  /** Gives the number of shots that could not be opened or stored. They do not stop the rest. */
  async function add(shots, target) {
    let lostCount = 0;
    for (const shot of shots) await keep(shot, target).catch(() => (lostCount += 1));
    return lostCount;
  }

  async function recover() {
    const target = await lastTarget.read();
    if (target) await add(await camera.recover(), target);
  }

  return {
    photos,
    add,

    /** Call it before the camera opens, so that a shot which outlives the app still finds its exam. */
    aimAt: lastTarget.write,

    async sync() {
      // A shot that cannot be recovered is taken again, since its student stays unmarked.
      await recover().catch(() => {});
      await readAll();
    },

    async readAgain(id) {
      // The first read photo is the one on the screen, and this must not take its place.
      await update(id, { reading: null, problem: null, sequence: lastPlace() });
      await readAll();
    },

    async discard(id) {
      photos.setState((list) => list.filter((photo) => photo.id !== id), true);
      await rowOf(id).remove();
      camera.forget(id);
    },

    close() {
      isClosed = true;
    },
  };
}
