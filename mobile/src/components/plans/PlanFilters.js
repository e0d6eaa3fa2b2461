import { mondayOf } from "@chalkbell/shared/time.js";
import { StyleSheet, View } from "react-native";
import { useToday } from "../../hooks/clock.js";
import { useClassChoices, useShareWeek } from "../../hooks/plans.js";
import { useMay } from "../../hooks/runtime.js";
import { asChoices, useStaffList } from "../../hooks/school.js";
import { useWording } from "../../hooks/wording.js";
import { palette, sizes } from "../../theme/index.js";
import { EdgeCard } from "../Cards.js";
import { WeekStepper } from "../PeriodBar.js";
import { ChoicePill, PillStrip, TapPill } from "../Pills.js";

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
    <View style={styles.filters}>
      <EdgeCard style={styles.week}>
        <WeekStepper date={filter.date} onChange={(date) => onChange({ date })} />
      </EdgeCard>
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
        {plans.length > 0 && (
          <TapPill
            label="PDF"
            aria-label={say("plans.shareWeek")}
            aria-busy={isBusy}
            icon={isBusy ? "hourglass-outline" : "share-outline"}
            disabled={isBusy}
            onPress={share}
          />
        )}
      </PillStrip>
    </View>
  );
}

const styles = StyleSheet.create({
  filters: {
    gap: 8,
    paddingHorizontal: sizes.gutter,
    paddingVertical: 8,
    borderBottomWidth: 1,
    borderBottomColor: palette.hairline,
  },
  week: { padding: 0 },
});
