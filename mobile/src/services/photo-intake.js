import { storedJson } from "./stored-json.js";
import { createTurns } from "./turns.js";

/** Brings one user's shots from the camera or library to `keep(shot, target)`, also across a kill. */
export function createPhotoIntake({ storage, camera }, userId, keep) {
  // On disk from before the camera opens until its shots are kept, so that they find their exam.
  const openTarget = storedJson(storage, `photo-intake.${userId}`);
  const inTurn = createTurns();

  async function keepAll(shots, target) {
    let lostCount = 0;
    for (const shot of shots) await keep(shot, target).catch(() => (lostCount += 1));
    return { keptCount: shots.length - lostCount, lostCount };
  }

  /**
   * `open` is the camera's `take` or `pick`. Gives `{ keptCount, lostCount }`, or null if the
   * camera is denied. A shot that cannot be opened or stored does not stop the rest.
   */
  async function capture(open, target) {
    await openTarget.write(target);
    try {
      const shots = await open();
      return shots && (await keepAll(shots, target));
    } finally {
      await openTarget.remove();
    }
  }

  /** Keeps the shots of a capture that the app did not live to finish. */
  async function recover() {
    const target = await openTarget.read();
    if (!target) return;
    // Removed first, in case it was one of these shots that brought the app down.
    await openTarget.remove();
    await keepAll(await camera.recover(), target);
    await camera.reset();
  }

  return {
    capture: (open, target) => inTurn(() => capture(open, target)),
    recover: () => inTurn(recover),
  };
}
