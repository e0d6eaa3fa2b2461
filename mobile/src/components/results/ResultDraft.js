import { isTotalOnly } from "@chalkbell/shared/scoring.js";
import { useWording } from "../../hooks/wording.js";
import { entryHref } from "../../services/result-links.js";
import { Type } from "../Type.js";
import { AnswerStrip } from "./AnswerStrip.js";
import { ScoreOutOf } from "./ExamineeCard.js";

/** Only the server's record has an author, and only a total or the server's has a score of its own. */
function ResultVersion({ record, about }) {
  const { say, moment } = useWording();
  const { source, enteredByName: name, updatedAt } = record;
  return (
    <>
      <ScoreOutOf score={record.score ?? about.score} outOf={record.outOf ?? about.outOf} />
      {Boolean(name) && (
        <Type variant="second">
          {say(`results.sources.${source}`, { name })} · {moment(updatedAt)}
        </Type>
      )}
      {!isTotalOnly(record) && <AnswerStrip answers={record.answers} />}
    </>
  );
}

export const resultDraftKind = {
  kind: "exams",
  icon: "checkmark-done",
  describe: ({ about }) => ({ title: about.fullName, subtitle: about.examTitle }),
  Version: ResultVersion,
  editorOf: ({ record, about }) =>
    entryHref(
      { examId: record.examId, sessionId: about.sessionId },
      { studentId: record.studentId },
    ),
};
