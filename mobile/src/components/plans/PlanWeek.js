import { groupBy } from "es-toolkit";
import { useRouter } from "expo-router";
import { useEffect, useRef } from "react";
import { useToday } from "../../hooks/clock.js";
import { useMay } from "../../hooks/runtime.js";
import { useWording } from "../../hooks/wording.js";
import { RecordCard } from "../Cards.js";
import { Loaded } from "../Loaded.js";
import { DraftTag } from "../DraftTag.js";
import { CardList } from "../Scroller.js";
import { GroupHeading } from "../Type.js";
import { Vacancy } from "../Vacancy.js";
import { PLAN_LOOK } from "./PlanDraft.js";

const EDITOR_CLOSING_MS = 400;

/** Props for a list that scrolls to the row at `index`, unless that is -1. */
function useScrollingTo(index) {
  const ref = useRef(null);

  useEffect(() => {
    if (index < 0) return undefined;
    const scroll = () => ref.current?.scrollToIndex({ index, viewPosition: 0.5 });
    const timer = setTimeout(scroll, EDITOR_CLOSING_MS);
    return () => clearTimeout(timer);
  }, [index]);

  const onScrollToIndexFailed = ({ averageItemLength }) =>
    ref.current.scrollToOffset({ offset: averageItemLength * index });
  return { ref, onScrollToIndexFailed };
}

function PlannedLesson({ plan }) {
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

/** A week's plans by day, scrolled to the one just saved. `onCreate` is left out for another teacher's week. */
export function PlanWeek({ read, plans, savedId, header, onCreate }) {
  const { say, day } = useWording();
  const today = useToday();
  const mayPickTeacher = useMay("school.oversee");

  const rows = Object.entries(groupBy(plans, (plan) => plan.date)).flatMap(([date, ofDay]) => [
    { id: date, heading: date === today ? `${say("common.today")}, ${day(date)}` : day(date) },
    ...ofDay,
  ]);
  const scrolling = useScrollingTo(rows.findIndex((row) => row.id === savedId));
  const empty = (
    <Vacancy
      {...PLAN_LOOK}
      title={say("plans.noneThisWeek")}
      message={mayPickTeacher && say("plans.pickTeacher")}
      action={onCreate && { label: say("plans.planOne"), icon: "add", onPress: onCreate }}
    />
  );

  return (
    <CardList
      {...scrolling}
      items={rows}
      header={header}
      // Drafts show without the server's list, and below them that the rest is missing.
      ListFooterComponent={<Loaded reads={[read]}>{() => plans.length === 0 && empty}</Loaded>}
      renderItem={(row) =>
        row.heading ? <GroupHeading>{row.heading}</GroupHeading> : <PlannedLesson plan={row} />
      }
    />
  );
}
