import { Refusal } from "@chalkbell/shared/errors/index.js";
import { sessionEnd, sessionWhen } from "@chalkbell/shared/sessions.js";
import { labelOf } from "../references.js";

const BOOKABLE = [
  { field: "roomIds", records: "rooms", code: "room_clash" },
  { field: "classIds", records: "classes", code: "class_clash" },
  { field: "supervisorIds", records: "users", code: "supervisor_clash" },
];

/** Names the clash that the database's own constraint would refuse. */
export async function refuseClashes({ store, institution }, draft, ownId) {
  const overlapping = await store.sessions.all({
    cancelled: false,
    startsBefore: sessionEnd(draft),
    endsAfter: draft.start,
  });
  const others = overlapping.filter((session) => session.id !== ownId);

  for (const { field, records, code } of BOOKABLE) {
    for (const other of others) {
      const sharedId = other[field].find((id) => draft[field].includes(id));
      if (!sharedId) continue;
      throw new Refusal(code, {
        field,
        name: labelOf(await store[records].getById(sharedId)),
        sessionId: other.id,
        exam: other.examTitle,
        when: sessionWhen(other, institution.timeZone),
      });
    }
  }
}
