import { isTotalOnly } from "@chalkbell/shared/scoring.js";
import { useWording } from "../../hooks/wording.js";
import { standingResult } from "../../services/marking-list.js";
import { Callout } from "../Callout.js";
import { EdgeCard } from "../Cards.js";
import { AnswerStrip } from "./AnswerStrip.js";
import { ResultOrigin } from "./ResultOrigin.js";
import { SheetBody } from "./SheetBody.js";

/** A result for a class's teacher who has no duty in the exam, and so neither its key nor a say. */
export function ResultViewer({ student }) {
  const { say } = useWording();
  const result = standingResult(student);
  return (
    <SheetBody student={student} score={result.score} outOf={student.outOf}>
      <ResultOrigin student={student} />
      {result.answersHidden && <Callout kind="neutral" title={say("results.answersHidden")} />}
      {!isTotalOnly(result) && (
        <EdgeCard>
          <AnswerStrip answers={result.answers} />
        </EdgeCard>
      )}
    </SheetBody>
  );
}
