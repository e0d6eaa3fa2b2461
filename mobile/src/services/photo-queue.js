import { Mutex, sortBy } from "es-toolkit";
import { createStore } from "zustand";
import { stageOf } from "./photo-stages.js";
import { rowsUnder, storedJson } from "./stored-json.js";

const PHOTO_FORMAT = 1;

// These say nothing about the photo, and would stop every other one too.
const HOLD_UPS = ["unreachable", "not_signed_in", "licence_inactive"];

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
export async function openPhotoQueue({ phone, api, userId }) {
  const { storage, camera, newId } = phone;
  const prefix = `photo.${userId}.`;
  const rowOf = (id) => storedJson(storage, prefix + id);
  const lastTarget = storedJson(storage, `photo-target.${userId}`);

  const stored = (await rowsUnder(storage, prefix)).map(([, text]) => JSON.parse(text));
  const photos = createStore(() => sortBy(stored, ["sequence"]));
  const uploading = new Mutex();
  let isClosed = false;

  async function update(id, changes) {
    const list = photos
      .getState()
      .map((photo) => (photo.id === id ? { ...photo, ...changes } : photo));
    const updated = list.find((photo) => photo.id === id);
    if (!updated || isClosed) return;
    photos.setState(list, true);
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

  const firstUnread = () => (isClosed ? undefined : photos.getState().find(isUnread));

  async function readAll() {
    await uploading.acquire();
    for (let photo = firstUnread(); photo; photo = firstUnread()) {
      const outcome = await read(photo);
      if (HOLD_UPS.includes(outcome.problem?.code)) break;
      await update(photo.id, outcome);
    }
    uploading.release();
  }

  async function keep(shot, target) {
    const sequence = (photos.getState().at(-1)?.sequence ?? 0) + 1;
    const photo = { format: PHOTO_FORMAT, id: newId(), target, sequence };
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
      await update(id, { reading: null, problem: null });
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
