import { Refusal } from "@chalkbell/shared/errors/index.js";
import { Semaphore } from "es-toolkit";

/**
 * Gives `inTurn(schoolId, work)`. Each school runs at most `atOnce` of its works together and
 * queues the rest, so that its burst cannot use up what every school shares.
 */
export function turnsPerSchool({ atOnce, mostWaiting = Infinity }) {
  const queues = new Map();

  return async function inTurn(schoolId, work) {
    const queue = queues.get(schoolId) ?? { turns: new Semaphore(atOnce), length: 0 };
    if (queue.length >= atOnce + mostWaiting) throw new Refusal("too_many_requests");
    queues.set(schoolId, queue);

    queue.length += 1;
    await queue.turns.acquire();
    try {
      return await work();
    } finally {
      queue.turns.release();
      queue.length -= 1;
      if (queue.length === 0) queues.delete(schoolId);
    }
  };
}
