import { findChain, findTrade, handOver } from "./duty-moves.js";
import { bookedExams } from "./week.js";

const loadOf = (teacher) => teacher.duties.length + teacher.savedDuties.length;

const lightestFirst = (a, b) => loadOf(a) - loadOf(b) || a.duties.length - b.duties.length;

/**
 * Above zero if passing a duty makes the two more even, and zero if it makes no difference.
 * All of their duties count first, and the proposal's own break a tie.
 */
const gainFromPassing = (from, to) =>
  loadOf(from) - loadOf(to) - 1 || from.duties.length - to.duties.length - 1;

function teachersOf(week) {
  const teachers = week.supervisors.map((supervisor) => ({
    supervisor,
    duties: [],
    savedDuties: [],
  }));
  for (const sitting of week.sittings.filter(({ booking }) => booking)) {
    const { slot, supervisors } = sitting.booking;
    for (const { index } of supervisors) {
      teachers[index][sitting.isSaved ? "savedDuties" : "duties"].push({ sitting, slot });
    }
  }
  return teachers;
}

/** Moves that shift work from this teacher to a lighter one. `teachers` are lightest first. */
function findRelief(teachers, busier) {
  const mayKeep = (teacher) => gainFromPassing(busier, teacher) > 0;
  if (!mayKeep(teachers[0])) return null;

  let moves = findChain(teachers, {
    first: busier,
    duties: busier.duties,
    mayTake: () => true,
    mayKeep,
  });
  for (const lighter of teachers) {
    const gap = loadOf(busier) - loadOf(lighter);
    if (gap > 1) moves ??= findTrade(busier, lighter, gap - 1);
  }
  return moves;
}

function evenOut(teachers) {
  let hasChanged = true;
  while (hasChanged) {
    hasChanged = false;
    for (const teacher of teachers.toSorted(lightestFirst).reverse()) {
      const moves = findRelief(teachers.sort(lightestFirst), teacher);
      if (!moves) continue;
      handOver(moves);
      hasChanged = true;
    }
  }
}

/** Passes on each duty that takes its teacher from a lesson, if the shares stay as even. */
function spareLessons(teachers, lessons) {
  const hasNoLesson = (teacher, duty) =>
    !lessons.busyDuring(duty.slot).teacherIds.has(teacher.supervisor.id);

  for (const first of teachers) {
    for (const duty of first.duties.filter((own) => !hasNoLesson(first, own))) {
      const moves = findChain(teachers, {
        first,
        duties: [duty],
        mayTake: hasNoLesson,
        mayKeep: (teacher) => teacher === first || gainFromPassing(first, teacher) >= 0,
      });
      if (moves) handOver(moves);
    }
  }
}

/** Keeps every exam's time and rooms, and settles who supervises. Even shares come first. */
export function shareDuties(week, lessons) {
  const teachers = teachersOf(week);
  evenOut(teachers);
  spareLessons(teachers, lessons);

  for (const exam of bookedExams(week)) exam.booking.supervisors = [];
  for (const { supervisor, duties } of teachers) {
    for (const { sitting } of duties) sitting.booking.supervisors.push(supervisor);
  }
}
