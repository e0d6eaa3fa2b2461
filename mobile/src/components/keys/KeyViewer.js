import { useState } from "react";
import { useTopicText } from "../../hooks/keys.js";
import { useWording } from "../../hooks/wording.js";
import { Callout } from "../Callout.js";
import { Page } from "../Page.js";
import { Type } from "../Type.js";
import { Vacancy } from "../Vacancy.js";
import { ReadOnlyRow } from "./KeyRows.js";
import { KeyTotal } from "./KeyTotal.js";
import { PaperPills } from "./PaperPills.js";
import { QuestionList } from "./QuestionList.js";

function ViewedQuestions({ exam, keys, shown, onChoose }) {
  const { say } = useWording();
  const topicOf = useTopicText(exam, shown);
  return (
    <QuestionList
      questions={shown.questions}
      header={
        <>
          <PaperPills exam={exam} papers={keys} shown={shown} onChoose={onChoose} />
          {shown.correctHidden && (
            <Callout kind="brand" icon="eye-off" title={say("keys.hidden")} />
          )}
          <Type variant="second">{say("keys.whoWrites")}</Type>
        </>
      }
      renderRow={(question) => <ReadOnlyRow question={question} topic={topicOf(question)} />}
    />
  );
}

/** The key as a supervisor sees it. */
export function KeyViewer({ exam, keys, ...header }) {
  const { say } = useWording();
  const [chosen, setChosen] = useState(null);
  const shown = keys.find((key) => key.id === chosen?.id) ?? keys[0];

  return (
    <Page {...header} footer={shown && <KeyTotal questions={shown.questions} />}>
      {shown ? (
        <ViewedQuestions exam={exam} keys={keys} shown={shown} onChoose={setChosen} />
      ) : (
        <Vacancy kind="exams" icon="key" title={say("keys.none")} message={say("keys.whoWrites")} />
      )}
    </Page>
  );
}
