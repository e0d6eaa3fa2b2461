import { mondayOf } from "@chalkbell/shared/time.js";
import { StyleSheet } from "react-native";
import { useToday } from "../../hooks/clock.js";
import { useClassChoices, useShareWeek } from "../../hooks/plans.js";
import { useMay } from "../../hooks/runtime.js";
import { asChoices, useStaffList } from "../../hooks/school.js";
import { useWording } from "../../hooks/wording.js";
import { Across } from "../Across.js";
import { EdgeCard } from "../Cards.js";
import { WeekBar } from "../PeriodBar.js";
import { ChoicePill, PillStrip, TapPill } from "../Pills.js";
import { GlyphButton } from "../Tappable.js";

function TeacherPill(props) {
  const { say } = useWording();
  const choices = asChoices(useStaffList().data);
  return <ChoicePill isRequired label={say("common.roles.teacher")} choices={choices} {...props} />;
}

/** Changes the `filter`, which is `{ teacherId, classId, date }`, and shares the `plans` that it leaves. */
export function PlanFilters({ filter, plans, onChange }) {
  const { say } = useWording();
  const today = useToday();
  const mayPickTeacher = useMay("school.oversee");
  const classChoices = useClassChoices(filter.teacherId);
  const { share, isBusy } = useShareWeek({ plans, ...filter });

  return (
    <>
      <PillStrip>
        {mayPickTeacher && (
          <TeacherPill
            value={filter.teacherId}
            onChange={(teacherId) => onChange({ teacherId, classId: undefined })}
          />
        )}
        <ChoicePill
          label={say("common.class")}
          choices={classChoices}
          value={filter.classId}
          onChange={(classId) => onChange({ classId })}
        />
        {mondayOf(filter.date) !== mondayOf(today) && (
          <TapPill
            label={say("plans.thisWeek")}
            icon="today-outline"
            onPress={() => onChange({ date: undefined })}
          />
        )}
      </PillStrip>
      <Across>
        <EdgeCard style={[styles.bar, styles.week]}>
          <WeekBar date={filter.date} onChange={(date) => onChange({ date })} />
        </EdgeCard>
        <EdgeCard style={styles.bar}>
          <GlyphButton
            icon="share-outline"
            label={say("plans.shareWeek")}
            isBusy={isBusy}
            disabled={plans.length === 0}
            onPress={share}
          />
        </EdgeCard>
      </Across>
    </>
  );
}

const styles = StyleSheet.create({ bar: { padding: 4 }, week: { flex: 1 } });
