import { countBy } from "es-toolkit";
import { RecordList } from "../../../../src/components/admin/RecordList.js";
import { useOutcomeList } from "../../../../src/hooks/school.js";
import { useWording } from "../../../../src/hooks/wording.js";

export default function SubjectListScreen() {
  const { say } = useWording();
  const { data: outcomes } = useOutcomeList();
  const counts = outcomes && countBy(outcomes, (outcome) => outcome.subjectId);

  return (
    <RecordList
      records="subjects"
      describe={({ id, name }) => ({
        title: name,
        subtitle: counts && say("admin.outcomes.count", { count: counts[id] ?? 0 }),
      })}
    />
  );
}
