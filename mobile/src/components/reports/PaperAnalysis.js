import { keyBy } from "es-toolkit";
import { useRouter } from "expo-router";
import { useWording } from "../../hooks/wording.js";
import { BigButton } from "../BigButton.js";
import { Callout } from "../Callout.js";
import { CardList } from "../Scroller.js";
import { GroupHeading, Type } from "../Type.js";
import { OutcomeChart } from "./OutcomeChart.js";
import { QuestionFigures } from "./QuestionFigures.js";
import { ScoreSpread } from "./ScoreSpread.js";

function KeyDoubts({ analysis, paper }) {
  const { say } = useWording();
  const router = useRouter();
  const lines = paper.questions
    .filter((question) => question.doubt)
    .map(({ no, doubt }) => `${say("reports.question", { no })}: ${say("reports.doubt", doubt)}`);

  if (lines.length === 0) return null;
  return (
    <Callout kind="warning" title={say("reports.checkKey")} message={lines.join("\n")}>
      {analysis.mayEditKeys && (
        <BigButton
          tone="plain"
          icon="key-outline"
          label={say("reports.openKey")}
          onPress={() => router.push(`/exams/${analysis.examId}/key?paperId=${paper.paperId}`)}
        />
      )}
    </Callout>
  );
}

export function PaperAnalysis({ analysis, paper }) {
  const { say } = useWording();
  const { threshold } = analysis;
  const outcomeOf = keyBy(paper.outcomes, (outcome) => outcome.outcomeId);
  const totalsOnly = paper.resultCount - paper.answeredCount;
  const questions = paper.answeredCount > 0 ? paper.questions : [];

  return (
    <CardList
      items={questions}
      keyOf={(question) => String(question.no)}
      header={
        <>
          <KeyDoubts analysis={analysis} paper={paper} />
          <ScoreSpread paper={paper} />
          {totalsOnly > 0 && (
            <Callout
              kind="neutral"
              title={say("reports.totalsOnly", { count: totalsOnly })}
              message={say("reports.totalsOnlyNote")}
            />
          )}
          <OutcomeChart outcomes={paper.outcomes} threshold={threshold} />
          {questions.length > 0 && <GroupHeading>{say("reports.questions")}</GroupHeading>}
          {questions.some((question) => question.discrimination !== null) && (
            <Type variant="second">{say("reports.discriminationKey")}</Type>
          )}
        </>
      }
      renderItem={(question) => (
        <QuestionFigures
          question={question}
          outcome={outcomeOf[question.outcomeId]}
          threshold={threshold}
        />
      )}
    />
  );
}
