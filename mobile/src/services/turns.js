import { limitAsync } from "es-toolkit";

/** Gives `inTurn(job)`, which runs its async jobs one at a time, in the order that they came. */
export const createTurns = () => limitAsync((job) => job(), 1);
