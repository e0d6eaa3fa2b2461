import { openStoredQueue } from "./stored-queue.js";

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

/** One user's photos on disk. `photos` is a store that holds them as an array, in their order. */
export async function openPhotoShelf({ storage, camera, newId }, userId) {
  const queue = await openStoredQueue(storage, `photo.${userId}.`, (photo) => photo.id);

  async function discard(id) {
    queue.show(id, undefined);
    await queue.write(id, undefined);
    camera.forget(id);
  }

  return {
    photos: queue.items,
    lastPlace: queue.lastPlace,
    discard,

    async keep(shot, target) {
      const id = newId();
      const photo = { format: PHOTO_FORMAT, id, target, sequence: queue.lastPlace() };
      // The row goes first, since after a kill nothing would find a file that has none.
      await queue.write(id, photo);
      try {
        await camera.keep(shot, id);
      } catch (failure) {
        await discard(id);
        throw failure;
      }
      queue.show(id, photo);
    },

    async update(id, changes) {
      if (!queue.find(id)) return;
      const photo = { ...queue.find(id), ...changes };
      queue.show(id, photo);
      // On a full disk the row stays as it was, and the photo is read again after a restart.
      await queue.write(id, photo).catch(() => {});
    },
  };
}
