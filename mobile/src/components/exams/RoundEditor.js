import { difference } from "es-toolkit";
import { useWatch } from "react-hook-form";
import { useCreateExams } from "../../hooks/exams.js";
import { useFeedback } from "../../hooks/feedback.js";
import { useSchemaForm } from "../../hooks/forms.js";
import { useGoBack } from "../../hooks/leaving.js";
import { asChoices } from "../../hooks/school.js";
import { useWording } from "../../hooks/wording.js";
import { examsOfRound, gradesOf, roundFormSchema } from "../../services/exam-round.js";
import { EditorPage } from "../EditorPage.js";
import { ChoiceBox, ChoiceEntry } from "../fields/ChoiceEntry.js";
import { TextEntry } from "../fields/TextEntry.js";
import { Type } from "../Type.js";

const BLANK = { name: "", subjectIds: [], grades: [], leftOutTitles: [] };

/** Creates a whole round of exams at once. `school` is its `{ subjects, classes, exams }`. */
export function RoundEditor({ school, ...header }) {
  const { say } = useWording();
  const { notify } = useFeedback();
  const goBack = useGoBack();
  const form = useSchemaForm(roundFormSchema, BLANK);
  const { data: round } = roundFormSchema.safeParse(useWatch({ control: form.control }));

  const offered = round ? examsOfRound(round, school) : [];
  const titles = offered.map((exam) => exam.title);
  const wanted = offered.filter((exam) => !round.leftOutTitles.includes(exam.title));
  const count = wanted.length;
  const create = useCreateExams(wanted);

  function finish() {
    notify(say("exams.round.created"));
    goBack();
  }

  return (
    <EditorPage
      form={form}
      save={create}
      saveLabel={count > 0 ? say("exams.round.create", { count }) : undefined}
      canSave={!round || count > 0}
      onSaved={finish}
      {...header}
    >
      <Type variant="second">{say("exams.round.hint")}</Type>
      <TextEntry
        name="name"
        label={say("exams.round.name")}
        placeholder={say("exams.round.nameExample")}
      />
      <ChoiceEntry
        name="subjectIds"
        label={say("common.subjects")}
        choices={asChoices(school.subjects)}
        hint={school.subjects.length === 0 && say("common.addedInAdmin")}
      />
      <ChoiceEntry
        name="grades"
        label={say("exams.round.grades")}
        choices={gradesOf(school.classes).map((grade) => ({
          value: grade,
          label: say("exams.round.grade", { grade }),
        }))}
        hint={school.classes.length === 0 && say("common.addedInAdmin")}
      />
      {round && (
        <ChoiceBox
          label={say("exams.round.toCreate")}
          placeholder={say("common.none")}
          hint={say("exams.round.toCreateHint")}
          choices={titles.map((title) => ({ value: title, label: title }))}
          value={wanted.map((exam) => exam.title)}
          onChange={(kept) => form.setValue("leftOutTitles", difference(titles, kept))}
        />
      )}
    </EditorPage>
  );
}
