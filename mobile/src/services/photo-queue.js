import { trackFailureRuns } from "./failure-runs.js";
import { createPhotoIntake } from "./photo-intake.js";
import { openPhotoShelf } from "./photo-shelf.js";
import { stageOf } from "./photo-stages.js";
import { createTurns } from "./turns.js";

// These say nothing about the photo, and would stop every other one too.
const HOLD_UPS = ["unreachable", "not_signed_in", "licence_inactive"];

const isUnread = (photo) => stageOf(photo) === "unread";

/** Has the server read one user's photos of answer sheets, one at a time. */
export async function openPhotoQueue({ phone, api, userId, isOnline }) {
  const { photos, keep, update, discard, lastPlace } = await openPhotoShelf(phone, userId);
  const failureRuns = trackFailureRuns();
  const inTurn = createTurns();
  let isClosed = false;

  async function read({ id, target }) {
    try {
      const photo = await phone.camera.formPart(id);
      return { reading: await api.postForm(`/exams/${target.examId}/scans`, { photo }) };
    } catch ({ code, details }) {
      return { problem: { code, details } };
    }
  }

  async function noteUnanswered({ id }) {
    failureRuns.note(id);
    if (failureRuns.isStuck(id)) await update(id, { sequence: lastPlace() });
  }

  const nextToRead = () => !isClosed && isOnline() && photos.getState().find(isUnread);

  async function readUnread() {
    for (let photo = nextToRead(); photo; photo = nextToRead()) {
      const outcome = await read(photo);
      const code = outcome.problem?.code;
      if (isClosed) break;
      if (code === "unreachable") await noteUnanswered(photo);
      if (HOLD_UPS.includes(code)) break;
      await update(photo.id, outcome);
    }
  }

  const readAll = () => inTurn(readUnread);

  const intake = createPhotoIntake(phone, userId, async (shot, target) => {
    await keep(shot, target);
    readAll();
  });
  // A shot that cannot be recovered is taken again, since its student stays unmarked.
  const recovery = intake.recover().catch(() => {});

  return {
    photos,
    capture: intake.capture,
    discard,
    sync: () => recovery.then(readAll),

    async readAgain(id) {
      // The first read photo is the one on the screen, and this must not take its place.
      await update(id, { reading: null, problem: null, sequence: lastPlace() });
      await readAll();
    },

    close() {
      isClosed = true;
    },
  };
}
