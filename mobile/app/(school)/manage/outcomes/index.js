import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { RecordList } from "../../../../src/components/admin/RecordList.js";
import { openingWords } from "../../../../src/components/outcome-text.js";
import { ChoicePill } from "../../../../src/components/Pills.js";
import { asChoices, useSubjectList } from "../../../../src/hooks/school.js";
import { useWording } from "../../../../src/hooks/wording.js";

export default function OutcomeListScreen() {
  const { say } = useWording();
  const [subjectId, setSubjectId] = useState(useLocalSearchParams().subjectId);
  const subjects = useSubjectList();

  return (
    <RecordList
      records="outcomes"
      importKind="outcomes"
      filter={{ subjectId }}
      pills={
        <ChoicePill
          label={say("common.subject")}
          choices={asChoices(subjects.data)}
          value={subjectId}
          onChange={setSubjectId}
        />
      }
      describe={({ code, text }) => ({ title: code, subtitle: openingWords(text) })}
    />
  );
}
