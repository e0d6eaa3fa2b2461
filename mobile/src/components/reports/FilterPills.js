import { StyleSheet } from "react-native";
import { useFilterChoices } from "../../hooks/reports-choices.js";
import { useReportFilters } from "../../hooks/reports-links.js";
import { useWording } from "../../hooks/wording.js";
import { dotted } from "../../services/dotted.js";
import { Across } from "../Across.js";
import { ChoicePill, TapPill } from "../Pills.js";
import { Type } from "../Type.js";
import { DateRangePill, useRangeLabel } from "./DateRangePill.js";
import { PinnedPills } from "./PinnedPills.js";

const chosen = (choices, value) => choices.find((choice) => choice.value === value);

export function FilterPills() {
  const { say } = useWording();
  const { filters, setFilters } = useReportFilters();
  const { exams, classes, subjects, outcomes } = useFilterChoices(filters);

  function chooseSubject(subjectId) {
    const keepsOutcome = !subjectId || chosen(outcomes, filters.outcomeId)?.subjectId === subjectId;
    setFilters({ subjectId, outcomeId: keepsOutcome ? filters.outcomeId : undefined });
  }

  return (
    <PinnedPills>
      <ChoicePill
        label={say("common.exam")}
        choices={exams}
        value={filters.examId}
        onChange={(examId) => setFilters({ examId })}
      />
      <ChoicePill
        label={say("common.class")}
        choices={classes}
        value={filters.classId}
        onChange={(classId) => setFilters({ classId })}
      />
      <ChoicePill
        label={say("common.subject")}
        choices={subjects}
        value={filters.subjectId}
        onChange={chooseSubject}
      />
      <ChoicePill
        label={say("common.outcome")}
        choices={outcomes}
        value={filters.outcomeId}
        onChange={(outcomeId) => setFilters({ outcomeId })}
      />
      <DateRangePill from={filters.from} to={filters.to} onChange={setFilters} />
    </PinnedPills>
  );
}

/** Spells out the filters whose pills may lie beyond the screen's edge. */
export function FilterSummary() {
  const { say } = useWording();
  const { filters, clearFilters } = useReportFilters();
  const { subjects, outcomes } = useFilterChoices(filters);
  const summary = dotted(
    chosen(subjects, filters.subjectId)?.label,
    useRangeLabel(filters),
    chosen(outcomes, filters.outcomeId)?.detail,
  );

  if (!summary) return null;
  return (
    <Across wraps style={styles.summary}>
      <Type variant="label" style={styles.words}>
        {summary}
      </Type>
      <TapPill label={say("reports.clearFilters")} icon="close" onPress={clearFilters} />
    </Across>
  );
}

const styles = StyleSheet.create({
  summary: { justifyContent: "space-between" },
  words: { flexShrink: 1 },
});
