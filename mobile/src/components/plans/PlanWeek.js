import { groupBy } from "es-toolkit";
import { useRouter } from "expo-router";
import { useToday } from "../../hooks/clock.js";
import { useWording } from "../../hooks/wording.js";
import { RecordCard } from "../Cards.js";
import { Loaded } from "../Loaded.js";
import { DraftTag } from "../offline/DraftTag.js";
import { CardList } from "../Scroller.js";
import { GroupHeading } from "../Type.js";
import { Vacancy } from "../Vacancy.js";
import { PLAN_LOOK } from "./PlanDraft.js";

function PlanCard({ plan }) {
  const router = useRouter();
  return (
    <RecordCard
      kind="plans"
      title={plan.title}
      subtitle={`${plan.className} · ${plan.subjectName}`}
      trailing={plan.draft && <DraftTag draft={plan.draft} />}
      onPress={() => router.push(`/plan/${plan.id}`)}
    />
  );
}

/** A week's plans under their days. `onCreate` is left out for another teacher's week. */
export function PlanWeek({ read, plans, header, onCreate }) {
  const { say, day } = useWording();
  const today = useToday();

  const rows = Object.entries(groupBy(plans, (plan) => plan.date)).flatMap(([date, ofDay]) => [
    { id: date, heading: date === today ? `${say("common.today")}, ${day(date)}` : day(date) },
    ...ofDay,
  ]);
  const empty = (
    <Vacancy
      {...PLAN_LOOK}
      title={say("plans.noneThisWeek")}
      action={onCreate && { label: say("plans.planOne"), icon: "add", onPress: onCreate }}
    />
  );

  return (
    <CardList
      items={rows}
      header={header}
      // Drafts show without the server's list, and below them that the rest is missing.
      ListFooterComponent={<Loaded reads={[read]}>{() => plans.length === 0 && empty}</Loaded>}
      renderItem={(row) =>
        row.heading ? <GroupHeading>{row.heading}</GroupHeading> : <PlanCard plan={row} />
      }
    />
  );
}
