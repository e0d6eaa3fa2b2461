import { Refusal, wordError } from "@chalkbell/shared/errors/index.js";
import { roomCapacity } from "@chalkbell/shared/rooms.js";
import { sessionEnd } from "@chalkbell/shared/sessions.js";
import { dateAfter, dateIn, instantAt, mondayOf } from "@chalkbell/shared/time.js";
import { difference, keyBy, memoize, partition, pick, uniq } from "es-toolkit";
import { startTime } from "../../planner/start-time.js";
import { requireLive } from "../references.js";
import { alreadyScheduled, savedSessionFinder } from "./scheduled-classes.js";

const PLANNER = new URL("../../planner/plan-week.js", import.meta.url);

/** Only a week that is hard or impossible to fit uses all of this. */
const searchTimeMs = (examCount) => Math.max(450, examCount * 10);

/** Each chosen exam with its title, its chosen classes, and those of them still to be planned. */
async function readChoices(school, choices, classes) {
  const examIds = choices.map((choice) => choice.examId);
  const exams = await school.store.exams.getByIds(examIds);
  const findSaved = await savedSessionFinder(school, examIds);

  return choices.map((choice, index) => {
    const { id, title, classIds: allIds } = exams[index];
    const chosenIds = choice.classIds ?? allIds;
    const [strayId] = difference(chosenIds, allIds);
    if (strayId && !classes[strayId]) throw new Refusal("not_found");
    if (strayId) throw new Refusal("class_outside_exam", { name: classes[strayId].name });

    const whyLeftOut = (classId) => {
      const session = findSaved(id, classId);
      if (session) return alreadyScheduled(school, classes[classId], session);
      const { archived, name } = classes[classId];
      return archived ? { code: "record_archived", details: { name } } : null;
    };
    const classIds = chosenIds.filter((classId) => !whyLeftOut(classId));
    const cause = classIds.length === 0 ? whyLeftOut(chosenIds[0]) : null;
    return { ...choice, title, classIds, cause };
  });
}

/** The live sessions of the calendar weeks that the proposal can reach into. */
function readSavedSessions({ store, institution: { timeZone } }, { exams, starts }) {
  const ordered = [...starts, ...exams.flatMap((exam) => exam.start ?? [])].sort();
  const durationMin = Math.max(...exams.map((exam) => exam.durationMin));
  const firstMonday = mondayOf(dateIn(ordered[0], timeZone));
  const lastMonday = mondayOf(dateIn(sessionEnd({ start: ordered.at(-1), durationMin }), timeZone));
  return store.sessions.all({
    cancelled: false,
    endsAfter: instantAt(firstMonday, "00:00", timeZone),
    startsBefore: instantAt(dateAfter(lastMonday, 7), "00:00", timeZone),
  });
}

async function runPlanner(school, input, { exams, classes }) {
  const { store, institution, workers, newSeed } = school;
  const timeOf = memoize((timestamp) => startTime(timestamp, institution.timeZone));
  const rooms = await store.rooms.all({ id: input.roomIds });
  const saved = await readSavedSessions(school, input);

  return workers.planning.run(PLANNER, {
    exams: exams.map((exam) => ({ ...exam, time: exam.start && timeOf(exam.start) })),
    times: uniq(input.starts).sort().map(timeOf),
    saved: saved.map((session) => ({
      ...pick(session, ["durationMin", "classIds", "roomIds", "supervisorIds"]),
      time: timeOf(session.start),
    })),
    classes: classes.map(({ id, name, studentIds }) => ({ id, name, size: studentIds.length })),
    rooms: rooms.map((room) => ({ id: room.id, capacity: roomCapacity(room) })),
    lessons: await store.lessons.all(),
    supervisorIds: input.supervisorIds,
    maxPerDay: input.maxPerDay,
    seed: newSeed(),
    timeLimitMs: searchTimeMs(exams.length),
  });
}

/** An unsaved timetable for the chosen exams, with the cause for each one that it leaves out. */
export async function proposeWeek(school, input) {
  const { store } = school;
  await requireLive(store.rooms, input.roomIds);
  await requireLive(store.users, input.supervisorIds);
  const classes = await store.classes.all();
  const choices = await readChoices(
    school,
    input.exams,
    keyBy(classes, ({ id }) => id),
  );

  const [leftOut, exams] = partition(choices, (choice) => choice.cause !== null);
  const { sessions, unplaced } = await runPlanner(school, input, { exams, classes });

  const titles = new Map(choices.map(({ examId, title }) => [examId, title]));
  const titled = (entry) => ({ ...entry, examTitle: titles.get(entry.examId) });
  const causes = [...unplaced, ...leftOut.map(({ examId, cause }) => ({ examId, ...cause }))];
  return {
    sessions: sessions.map(titled),
    unplaced: causes.map((entry) => ({ ...titled(entry), reason: wordError(entry) })),
  };
}
