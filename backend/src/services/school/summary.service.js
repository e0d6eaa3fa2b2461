import { nextRunOf } from "@chalkbell/shared/boards/rule-times.js";
import { minBy } from "es-toolkit";

const LIVE = { archived: false };

/** How many of each record the school has, and the `{ name, at }` of the rule that runs next. */
export async function summariseSchool({ store, now, institution }) {
  const rules = await store.rules.all();
  const runs = rules
    .map((rule) => ({ name: rule.name, at: nextRunOf(rule, now(), institution.timeZone) }))
    .filter((run) => run.at);

  return {
    counts: {
      users: await store.users.count(LIVE),
      students: await store.students.count(LIVE),
      classes: await store.classes.count(LIVE),
      rooms: await store.rooms.count(LIVE),
      subjects: await store.subjects.count(LIVE),
      outcomes: await store.outcomes.count(LIVE),
      lessons: await store.lessons.count(),
      devices: await store.devices.count(),
      rules: rules.length,
    },
    nextRule: minBy(runs, (run) => Date.parse(run.at)) ?? null,
  };
}
