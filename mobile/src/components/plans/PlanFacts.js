import { useWording } from "../../hooks/wording.js";
import { DetailLine } from "../Cards.js";

/** The named `fields` of a plan, to read. */
export function PlanFacts({ plan, fields }) {
  const { say, day } = useWording();
  const outcomes = plan.outcomes.map(({ code, text }) => `${code} ${text}`).join("\n");
  const facts = {
    title: ["book-outline", say("plans.title"), plan.title],
    classId: ["school-outline", say("common.class"), plan.className],
    subjectId: ["library-outline", say("common.subject"), plan.subjectName],
    date: ["calendar-outline", say("common.date"), day(plan.date)],
    outcomeIds: ["flag-outline", say("common.outcomes"), outcomes],
    objectives: ["locate-outline", say("plans.objectives"), plan.objectives],
    activities: ["list-outline", say("plans.activities"), plan.activities],
  };

  return fields.map((field) => {
    const [icon, label, text] = facts[field];
    return (
      <DetailLine key={field} icon={icon} label={label}>
        {text || say("common.none")}
      </DetailLine>
    );
  });
}
