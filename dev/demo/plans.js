import { dateAfter, dateIn, mondayOf } from "@chalkbell/shared/time.js";
import { uniqBy } from "es-toolkit";

const PLANNING_TEACHERS = 6;

// Last week, this week and next week. They stay on the first outcomes, so that gaps are left to plan for.
const WEEKS = [
  {
    offset: -7,
    outcomeNo: 1,
    stage: "Review",
    objectives: "Students correct their own mistakes and say what caused each.",
    activities:
      "Go over the three most missed questions (15 min).\nSwap and check in pairs (20 min).\nExit question (5 min).",
  },
  {
    offset: 0,
    outcomeNo: 2,
    stage: "Worked examples",
    objectives: "Students explain each step of the method in their own words.",
    activities:
      "Warm-up quiz (5 min).\nTwo worked examples on the board (15 min).\nGuided practice (20 min).",
  },
  {
    offset: 7,
    outcomeNo: 2,
    stage: "Practice",
    objectives: "Students use the method on problems that they have not seen before.",
    activities: "Stations in groups of four (30 min).\nEach group presents one solution (10 min).",
  },
];

export async function addPlans({ store, now, institution }, { teachers, classes, lessons }) {
  const monday = mondayOf(dateIn(now(), institution.timeZone));
  const outcomes = await store.outcomes.all();
  const plannerIds = teachers.slice(0, PLANNING_TEACHERS).map(({ id }) => id);
  const planned = uniqBy(
    lessons.filter(({ teacherId }) => plannerIds.includes(teacherId)),
    ({ teacherId, classId }) => `${teacherId} ${classId}`,
  );

  const plans = planned.flatMap(({ teacherId, classId, subjectId, day }) => {
    const { grade } = classes.find(({ id }) => id === classId);
    return WEEKS.map(({ offset, outcomeNo, stage, ...texts }) => {
      const outcome = outcomes.find(
        (candidate) =>
          candidate.subjectId === subjectId && candidate.code.endsWith(`.${grade}.${outcomeNo}`),
      );
      return {
        ...texts,
        teacherId,
        classId,
        subjectId,
        date: dateAfter(monday, offset + day - 1),
        title: `${stage}: ${outcome.text}`,
        outcomeIds: [outcome.id],
      };
    });
  });
  await store.plans.insertMany(plans);
}
