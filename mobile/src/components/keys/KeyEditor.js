import { useCallback, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useFeedback } from "../../hooks/feedback.js";
import { useKeyDraft } from "../../hooks/keys-draft.js";
import { useSaveKey, useTopicText } from "../../hooks/keys.js";
import { useDiscardQuestion, useGoBack, useLeaveGuard } from "../../hooks/leaving.js";
import { useWording } from "../../hooks/wording.js";
import { isUnanswered, numberRuns, withLetters } from "../../services/key-edits.js";
import { classesWithoutPaper, papersToEdit } from "../../services/key-papers.js";
import { EqualColumns } from "../Across.js";
import { BigButton } from "../BigButton.js";
import { ProblemLine, WriteProblem } from "../Callout.js";
import { TheirsOrMine } from "../TheirsOrMine.js";
import { Page } from "../Page.js";
import { CountPanel } from "./CountPanel.js";
import { KeyMenu } from "./KeyMenu.js";
import { EditableRow } from "./KeyRows.js";
import { KeyStart, KeyTools } from "./KeyTools.js";
import { KeyTotal } from "./KeyTotal.js";
import { PaperPills } from "./PaperPills.js";
import { PastePanel } from "./PastePanel.js";
import { QuestionList } from "./QuestionList.js";
import { QuestionPanel } from "./QuestionPanel.js";
import { RangePanel } from "./RangePanel.js";

const PANELS = { paste: PastePanel, range: RangePanel, count: CountPanel, question: QuestionPanel };

export function KeyEditor({ exam, keys, start, ...header }) {
  const { say } = useWording();
  const { notify } = useFeedback();
  const goBack = useGoBack();
  const agreesToDiscard = useDiscardQuestion();
  const draft = useKeyDraft(exam, keys, start);
  const { key, changeQuestions } = draft;
  const topicOf = useTopicText(exam, key);
  const saving = useSaveKey(exam.id);
  const release = useLeaveGuard(draft.isChanged);
  const [panel, setPanel] = useState(null);
  const [showsUnanswered, setShowsUnanswered] = useState(false);

  const Panel = PANELS[panel?.name];
  const unanswered = key.questions.filter(isUnanswered);
  const hasQuestions = key.questions.length > 0;
  const hasNextPaper = classesWithoutPaper(exam, [key, ...draft.otherKeys]).length > 0;

  const openTool = (name) => setPanel({ name });
  const openQuestion = useCallback((question) => setPanel({ name: "question", question }), []);
  const enter = useCallback(
    (no, letters) => changeQuestions((questions) => withLetters(questions, no, [...letters])),
    [changeQuestions],
  );

  async function switchTo(paper) {
    if (draft.isChanged && !(await agreesToDiscard())) return;
    saving.reset();
    setShowsUnanswered(false);
    draft.open(paper);
  }

  function moveOn(savedKeys) {
    const papers = papersToEdit(exam, savedKeys);
    notify(say("keys.saved"));
    draft.open(papers.find((paper) => !paper.id) ?? key);
    if (papers.length > 1) return;
    release();
    goBack();
  }

  function save() {
    setShowsUnanswered(unanswered.length > 0);
    if (unanswered.length > 0) return;
    saving.mutate(key, { onSuccess: (savedKeys) => savedKeys && moveOn(savedKeys) });
  }

  const footer = hasQuestions && (
    <>
      {/* TheirsOrMine explains a newer version, and offers the way on. */}
      {saving.error?.code !== "stale_version" && <WriteProblem problem={saving.error} />}
      {draft.isOvertaken && !saving.isPending && (
        <TheirsOrMine
          title={say("keys.newer.title")}
          message={say("keys.newer.message")}
          draft={draft}
        />
      )}
      {showsUnanswered && unanswered.length > 0 && (
        <ProblemLine
          text={say("keys.unanswered", {
            count: unanswered.length,
            numbers: numberRuns(unanswered),
          })}
        />
      )}
      <EqualColumns>
        <KeyTotal questions={key.questions} />
        <BigButton
          icon="checkmark"
          label={say(hasNextPaper ? "keys.saveAndNext" : "common.save")}
          disabled={!draft.isChanged || draft.isOvertaken}
          isBusy={saving.isPending}
          onPress={save}
        />
      </EqualColumns>
    </>
  );

  return (
    <Page {...header} action={<KeyMenu exam={exam} draft={draft} />} footer={footer}>
      <View style={[styles.body, saving.isPending && styles.frozen]}>
        <QuestionList
          questions={key.questions}
          header={
            <>
              <PaperPills exam={exam} papers={draft.papers} shown={key} onChoose={switchTo} />
              {hasQuestions && <KeyTools answerKey={key} onOpen={openTool} />}
            </>
          }
          empty={<KeyStart onOpen={openTool} />}
          renderRow={(question) => (
            <EditableRow
              question={question}
              topic={topicOf(question)}
              isFlagged={showsUnanswered && isUnanswered(question)}
              onEnter={enter}
              onOpen={openQuestion}
            />
          )}
        />
      </View>
      {Panel && (
        <Panel exam={exam} draft={draft} question={panel.question} onClose={() => setPanel(null)} />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  // An answer tapped while the key is being saved would be dropped with the draft.
  frozen: { pointerEvents: "none" },
});
