import { uniqBy } from "es-toolkit";
import { useExamList } from "./exams.js";
import { useOverview, useReportClasses, useTrend } from "./reports.js";
import { asChoices, useOutcomeList, useSubjectList } from "./school.js";
import { useWording } from "./wording.js";

const merged = (...lists) => uniqBy(lists.flat(), (choice) => choice.value);

/** The exams that have results, newest first. A link may also have chosen one that has none. */
function useExamChoices(examId) {
  const wording = useWording();
  const marked = useTrend().data?.exams ?? [];
  const exams = useExamList().data ?? [];
  return merged(
    marked
      .map(({ examId: value, title, date }) => ({
        value,
        label: title,
        detail: date && wording.date(date),
      }))
      .reverse(),
    exams.filter(({ id }) => id === examId).map(({ id, title }) => ({ value: id, label: title })),
  );
}

/** The choices of each filter. The report's own names add the archived records that it shows. */
export function useFilterChoices(filters) {
  const { classes = [], subjects = [], outcomes = [] } = useOverview(filters).data ?? {};
  const allOutcomes = useOutcomeList().data ?? [];

  return {
    exams: useExamChoices(filters.examId),
    classes: merged(
      asChoices(useReportClasses().data),
      classes.map(({ classId, name }) => ({ value: classId, label: name })),
    ),
    subjects: merged(
      asChoices(useSubjectList().data),
      subjects.map(({ subjectId, name }) => ({ value: subjectId, label: name })),
    ),
    // Those in the report come first, since a curriculum has hundreds that no exam has tested.
    outcomes: merged(
      [...outcomes, ...allOutcomes]
        .filter(({ subjectId }) => !filters.subjectId || subjectId === filters.subjectId)
        .map(({ id, outcomeId = id, subjectId, code, text }) => ({
          value: outcomeId,
          label: code,
          detail: text,
          subjectId,
        })),
    ),
  };
}
