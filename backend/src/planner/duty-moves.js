import { overlap } from "./rules.js";

// A teacher here is `{ supervisor, duties, savedDuties }`, and a duty is `{ sitting, slot }`.

const clashesWith = (duties, { slot }) => duties.some((duty) => overlap(duty.slot, slot));

const isFreeFor = (teacher, duty) =>
  !clashesWith(teacher.duties, duty) && !clashesWith(teacher.savedDuties, duty);

export function handOver(moves) {
  for (const { duty, from, to } of moves) {
    from.duties = from.duties.filter((kept) => kept !== duty);
    to.duties = [...to.duties, duty];
  }
}

/**
 * The shortest chain of moves in which `first` gives up one of `duties`, whoever takes it passes
 * on one of their own, and so on until someone `mayKeep` what they are given. Null if there is none.
 */
export function findChain(teachers, { first, duties, mayTake, mayKeep }) {
  const reached = new Set([first]);
  const offeredSlots = new Set();
  const queue = [{ from: first, offers: duties, moves: [] }];

  for (const { from, offers, moves } of queue) {
    for (const duty of offers) {
      if (offeredSlots.has(duty.slot)) continue;
      offeredSlots.add(duty.slot);

      for (const to of teachers) {
        if (reached.has(to) && !mayKeep(to)) continue;
        if (!mayTake(to, duty) || !isFreeFor(to, duty)) continue;
        const longer = [...moves, { duty, from, to }];
        if (mayKeep(to)) return longer;
        reached.add(to);
        queue.push({ from: to, offers: to.duties, moves: longer });
      }
    }
  }
  return null;
}

/** The duty, those that overlap it, those that overlap them, and so on. */
function runAround(duty, duties) {
  const run = new Set([duty]);
  for (const member of run) {
    for (const other of duties) if (overlap(member.slot, other.slot)) run.add(other);
  }
  return run;
}

/**
 * Moves by which two teachers exchange a run of overlapping duties, such as two short ones for a
 * long one, and `busier` sheds from 1 to `atMost`. Null if there are none.
 */
export function findTrade(busier, lighter, atMost) {
  for (const duty of busier.duties) {
    const run = runAround(duty, [...busier.duties, ...lighter.duties]);
    const movesOf = (from, to) =>
      from.duties.filter((own) => run.has(own)).map((own) => ({ duty: own, from, to }));
    const given = movesOf(busier, lighter);
    const taken = movesOf(lighter, busier);

    const shed = given.length - taken.length;
    const moves = [...given, ...taken];
    const isPossible = moves.every((move) => !clashesWith(move.to.savedDuties, move.duty));
    if (isPossible && shed >= 1 && shed <= atMost) return moves;
  }
  return null;
}
