import { Refusal } from "@chalkbell/shared/errors/index.js";
import { hasEnded, sessionEnd, sessionsOverlap, sessionWhen } from "@chalkbell/shared/sessions.js";
import { difference } from "es-toolkit";
import { labelOf, requireLive } from "../references.js";

const BOOKABLE = [
  { field: "roomIds", records: "rooms", code: "room_clash" },
  { field: "classIds", records: "classes", code: "class_clash" },
  { field: "supervisorIds", records: "users", code: "supervisor_clash" },
];

async function preloadNamed({ store }, drafts) {
  const idsIn = (field) => drafts.flatMap((draft) => draft[field]);
  return {
    rooms: await store.rooms.preload(idsIn("roomIds")),
    classes: await store.classes.preload(idsIn("classIds")),
    users: await store.users.preload([...idsIn("supervisorIds"), ...idsIn("markerIds")]),
    students: await store.students.preload(idsIn("studentIds")),
  };
}

/** A past or cancelled session may keep what was archived meanwhile, unless it comes back into use. */
async function refuseArchived({ now }, named, { draft, before }) {
  const kept = draft.cancelled || hasEnded(draft, now()) ? before : undefined;
  await requireLive(named.rooms, draft.roomIds, kept?.roomIds);
  await requireLive(named.classes, draft.classIds, kept?.classIds);
  await requireLive(named.users, draft.supervisorIds, kept?.supervisorIds);
  await requireLive(named.users, draft.markerIds, before?.markerIds);
  await requireLive(named.students, draft.studentIds, before?.studentIds);
}

function refuseStrays(named, { draft, before, exam }) {
  const [strayClass] = named.classes.getByIds(difference(draft.classIds, exam.classIds));
  if (strayClass) throw new Refusal("class_outside_exam", { name: strayClass.name });

  const added = named.students.getByIds(difference(draft.studentIds, before?.studentIds ?? []));
  const strayStudent = added.find((student) => !draft.classIds.includes(student.classId));
  if (strayStudent) throw new Refusal("student_outside_classes", { name: strayStudent.fullName });
}

/** Names the clash that the database's own constraint would refuse. */
function refuseClashes({ institution }, named, { draft, booked }) {
  const others = booked.filter((other) => other.id !== draft.id && sessionsOverlap(other, draft));

  for (const { field, records, code } of BOOKABLE) {
    for (const other of others) {
      const sharedId = other[field].find((id) => draft[field].includes(id));
      if (!sharedId) continue;
      throw new Refusal(code, {
        field,
        name: labelOf(named[records].getById(sharedId)),
        sessionId: other.id,
        exam: other.examTitle,
        when: sessionWhen(other, institution.timeZone),
      });
    }
  }
}

/**
 * Reads all that bears on these drafts, and gives `check({ draft, exam, before })`, which refuses
 * one that cannot be saved. A draft that passes is in the way of those checked after it.
 */
export async function sessionChecker(school, drafts) {
  const named = await preloadNamed(school, drafts);
  const booked = await school.store.sessions.all({
    cancelled: false,
    startsBefore: drafts.map(sessionEnd).sort().at(-1),
    endsAfter: drafts.map((draft) => draft.start).sort()[0],
  });

  return async function check({ draft, exam, before }) {
    await refuseArchived(school, named, { draft, before });
    refuseStrays(named, { draft, before, exam });
    if (draft.cancelled) return;
    refuseClashes(school, named, { draft, booked });
    booked.push({ ...draft, examTitle: exam.title });
  };
}
