import { useWording } from "../../hooks/wording.js";
import { standingResult } from "../../services/marking-list.js";
import { RecordCard } from "../Cards.js";
import { DraftTag } from "../DraftTag.js";
import { StatusTag } from "../StatusTag.js";
import { ScoreOutOf } from "./ExamineeCard.js";
import { markingTag } from "./marking-tags.js";

function LineTag({ student }) {
  const { say } = useWording();
  const { draft, result, paperId } = student;
  if (draft) return <DraftTag draft={draft} />;
  if (result?.needsReview) {
    return <StatusTag kind="warning" icon="warning" label={say("results.checkTotal")} />;
  }
  if (result) return null;
  if (!paperId) return <StatusTag kind="neutral" icon="key" label={say("results.noKeyTag")} />;
  return <StatusTag {...markingTag(student, say)} />;
}

/** One student in the results list, with their score or why they have none. */
export function MarkingLine({ student, onPress }) {
  const { say } = useWording();
  const { fullName, className, number, outOf } = student;
  const result = standingResult(student);
  return (
    <RecordCard
      title={fullName}
      subtitle={say("exams.classAndNumber", { className, number })}
      trailing={
        <>
          {result && <ScoreOutOf variant="cardTitle" score={result.score} outOf={outOf} />}
          <LineTag student={student} />
        </>
      }
      onPress={onPress}
    />
  );
}
