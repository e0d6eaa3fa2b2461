import { clamp, maxBy } from "es-toolkit";

// A swap changes at most eight pairs, so no number of lesser pairs outweighs one worse pair.
const PENALTY = { sameClass: 400, samePaper: 20, anyNeighbour: 2, unevenRooms: 1 };

const PARTNERS_WHEN_BY_CLASSMATE = 48;
const PARTNERS_OTHERWISE = 3;
const FRONT_DESKS_COMPARED = 100;

// How long to go on with no gain. A small plan is given more rounds, since they cost so little.
const IDLE_TURNS = 8000;
const MIN_IDLE_ROUNDS = 2;
const MAX_IDLE_ROUNDS = 20;
const MAX_ROUNDS = 100;

function pairPenalty(student, other) {
  if (!student || !other) return 0;
  if (student.classNo === other.classNo) return PENALTY.sameClass;
  return student.paperNo === other.paperNo ? PENALTY.samePaper : PENALTY.anyNeighbour;
}

function penaltyAt(desk) {
  let penalty = 0;
  for (const neighbour of desk.neighbours) penalty += pairPenalty(desk.student, neighbour.student);
  return penalty;
}

function swap(desk, other) {
  const { student } = desk;
  desk.student = other.student;
  other.student = student;
}

/** How far the penalty around `desk` falls if it has the student from `other` instead. */
function gainAround(desk, other) {
  let gain = 0;
  for (const neighbour of desk.neighbours) {
    if (neighbour === other) continue;
    gain += pairPenalty(desk.student, neighbour.student);
    gain -= pairPenalty(other.student, neighbour.student);
  }
  return gain;
}

/** `other` may be an empty desk. */
function gainFromSwap(desk, other) {
  const gain = gainAround(desk, other) + gainAround(other, desk);
  const unbalancesRooms = !other.student && other.room !== desk.room;
  return unbalancesRooms ? gain - PENALTY.unevenRooms : gain;
}

/** Moves those who need a front seat to the front row, and when that is full to the next. */
export function bringForward(desks, random) {
  const needsFront = (desk) => desk.student?.needsFrontSeat;
  const furthestFirst = desks.filter(needsFront).sort((a, b) => b.rowsBack - a.rowsBack);
  if (furthestFirst.length === 0) return;
  const onOffer = random
    .shuffled(desks.filter((desk) => !needsFront(desk)))
    .sort((a, b) => a.rowsBack - b.rowsBack);

  for (const desk of furthestFirst) {
    const nearer = onOffer
      .slice(0, FRONT_DESKS_COMPARED)
      .filter(({ rowsBack }) => rowsBack === onOffer[0].rowsBack && rowsBack < desk.rowsBack);
    if (nearer.length === 0) return;
    const best = maxBy(nearer, (other) => gainFromSwap(desk, other));
    swap(desk, best);
    onOffer.splice(onOffer.indexOf(best), 1);
  }
}

const wouldLoseFront = (from, to) => from.student?.needsFrontSeat && to.rowsBack > from.rowsBack;

/**
 * Makes the best swap among a few chosen at random, and gives its gain. One that gains nothing is
 * made too, which mixes the classes and opens the way to better swaps.
 */
function takeTurn(desk, shuffledDesks, random) {
  const isByClassmate = penaltyAt(desk) >= PENALTY.sameClass;
  const partners = isByClassmate ? PARTNERS_WHEN_BY_CLASSMATE : PARTNERS_OTHERWISE;
  const offset = random.below(shuffledDesks.length);
  let best = null;
  let bestGain = 0;

  for (let step = 0; step < Math.min(partners, shuffledDesks.length); step += 1) {
    const other = shuffledDesks[(offset + step) % shuffledDesks.length];
    if (other.student?.classNo === desk.student.classNo) continue;
    if (wouldLoseFront(desk, other) || wouldLoseFront(other, desk)) continue;

    const gain = gainFromSwap(desk, other);
    if (gain < bestGain) continue;
    best = other;
    bestGain = gain;
  }
  if (best) swap(desk, best);
  return bestGain;
}

/** Gives each student a turn, round after round, until the plan stops getting better. */
export function improveBySwaps(desks, random) {
  const shuffledDesks = random.shuffled(desks);
  const patience = clamp(IDLE_TURNS / desks.length, MIN_IDLE_ROUNDS, MAX_IDLE_ROUNDS);
  let lastGainIn = 0;

  for (let round = 1; round <= Math.min(MAX_ROUNDS, lastGainIn + patience); round += 1) {
    for (const desk of desks) {
      if (desk.student && takeTurn(desk, shuffledDesks, random) > 0) lastGainIn = round;
    }
  }
}
