import { useRouter } from "expo-router";
import { useState } from "react";
import { useWording } from "../../hooks/wording.js";
import { Callout } from "../Callout.js";
import { RecordCard } from "../Cards.js";
import { DraftTag } from "../DraftTag.js";
import { StatusTag } from "../StatusTag.js";
import { ResultVersions } from "./ResultVersions.js";

/** Where a student's result stands: unsent, or saved by whom and when, which opens its history. */
export function ResultOrigin({ student }) {
  const { say, moment, explain } = useWording();
  const router = useRouter();
  const [showsHistory, setShowsHistory] = useState(false);
  const { draft, result } = student;

  if (draft) {
    return (
      <RecordCard
        title={say("results.onThisPhone")}
        subtitle={draft.problem && explain(draft.problem)}
        trailing={<DraftTag draft={draft} />}
        onPress={() => router.push("/unsent")}
      />
    );
  }
  if (!result) return null;
  return (
    <>
      <RecordCard
        title={say(`results.sources.${result.source}`, { name: result.enteredByName })}
        subtitle={moment(result.updatedAt)}
        trailing={<StatusTag kind="brand" icon="time" label={say("results.history")} />}
        onPress={() => setShowsHistory(true)}
      />
      {result.needsReview && (
        <Callout
          kind="warning"
          title={say("results.keyChanged")}
          message={student.mayMark && say("results.keyChangedAdvice")}
        />
      )}
      {showsHistory && <ResultVersions student={student} onClose={() => setShowsHistory(false)} />}
    </>
  );
}
