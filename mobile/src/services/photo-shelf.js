import { sortBy } from "es-toolkit";
import { createStore } from "zustand";
import { rowsUnder, storedJson } from "./stored-json.js";

// A photo outlives updates of the app, so a new format must still open the earlier ones.
const PHOTO_FORMAT = 1;

/*
 * A photo is one answer sheet between the camera and the outbox, in a storage row of its own:
 *   id        also names its file
 *   target    `{ examId, sessionId, examTitle }`, what was being scanned
 *   sequence  its place in the queue
 *   reading   what the server read on it, which awaits the teacher's check
 *   problem   `{ code, details }` once refused
 */

const inOrder = (photos) => sortBy(photos, ["sequence"]);

/** One user's photos on disk. `photos` is a store that holds them as an array, in their order. */
export async function openPhotoShelf({ storage, camera, newId }, userId) {
  const prefix = `photo.${userId}.`;
  const rowOf = (id) => storedJson(storage, prefix + id);
  const rows = await rowsUnder(storage, prefix);
  const photos = createStore(() => inOrder(rows.map(([, text]) => JSON.parse(text))));

  const others = (id) => photos.getState().filter((photo) => photo.id !== id);
  const show = (photo) => photos.setState(inOrder([...others(photo.id), photo]), true);
  const lastPlace = () => (photos.getState().at(-1)?.sequence ?? 0) + 1;

  return {
    photos,
    lastPlace,

    async keep(shot, target) {
      const id = newId();
      await camera.keep(shot, id);
      const photo = { format: PHOTO_FORMAT, id, target, sequence: lastPlace() };
      await rowOf(id).write(photo);
      show(photo);
    },

    async update(id, changes) {
      const earlier = photos.getState().find((photo) => photo.id === id);
      if (!earlier) return;
      const photo = { ...earlier, ...changes };
      show(photo);
      // On a full disk the row stays as it was, and the photo is read again after a restart.
      await rowOf(id)
        .write(photo)
        .catch(() => {});
    },

    async discard(id) {
      photos.setState(others(id), true);
      await rowOf(id).remove();
      camera.forget(id);
    },
  };
}
