import { examSchema, sessionSchema } from "@chalkbell/shared/schemas/exams.js";
import { useRouter } from "expo-router";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { z } from "zod";
import { useSchemaForm } from "../../hooks/forms.js";
import { useSaveSession } from "../../hooks/session-editor.js";
import { useWording } from "../../hooks/wording.js";
import { Callout } from "../Callout.js";
import { EditorPage } from "../EditorPage.js";
import { ChoiceEntry } from "../fields/ChoiceEntry.js";
import { SwitchEntry } from "../fields/SwitchEntry.js";
import { Segments } from "../Segments.js";
import { ExamTitleAndSubjects } from "./ExamEditor.js";
import { SeatsAgainstStudents } from "./SeatsAgainstStudents.js";
import { SessionBookingFields } from "./SessionBookingFields.js";
import { SessionTimeFields } from "./SessionTimeFields.js";

const { title, subjectIds } = examSchema.shape;
const withNewExamSchema = sessionSchema.safeExtend({ examId: z.null(), title, subjectIds });

export function SessionEditor({ session, exams, ...header }) {
  const { say } = useWording();
  const router = useRouter();
  const [isNewExam, setNewExam] = useState(exams.length === 0);
  const form = useSchemaForm(isNewExam ? withNewExamSchema : sessionSchema, {
    ...session,
    title: "",
    subjectIds: [],
  });
  const examId = useWatch({ control: form.control, name: "examId" });

  const set = (name, value) =>
    form.setValue(name, value, { shouldDirty: true, shouldValidate: form.formState.isSubmitted });
  const examWith = (id) => exams.find((exam) => exam.id === id);

  // The next try must not create the exam again.
  const save = useSaveSession((created) => {
    setNewExam(false);
    form.setValue("examId", created.id, { shouldDirty: true });
  });

  function switchExamSource(isNew) {
    setNewExam(isNew);
    form.setValue("examId", null, { shouldDirty: true });
    form.clearErrors();
  }

  function openSeating({ id }) {
    if (session.id) return router.dismissTo(`/sessions/${id}/seating`);
    // Going back from a new session's plan leads to its other steps.
    router.replace(`/sessions/${id}`);
    return router.push(`/sessions/${id}/seating`);
  }

  return (
    <EditorPage
      form={form}
      save={save}
      saveLabel={say("exams.saveAndSeat")}
      summary={<SeatsAgainstStudents control={form.control} />}
      onSaved={openSeating}
      {...header}
    >
      {!session.examId && exams.length > 0 && (
        <Segments
          choices={[
            { value: false, label: say("exams.existingExam") },
            { value: true, label: say("exams.newExam") },
          ]}
          value={isNewExam}
          onChange={switchExamSource}
        />
      )}
      {isNewExam ? (
        <ExamTitleAndSubjects />
      ) : (
        <ChoiceEntry
          name="examId"
          label={say("common.exam")}
          choices={exams.map((exam) => ({ value: exam.id, label: exam.title }))}
          disabled={Boolean(session.examId)}
          onChange={(id) => set("classIds", examWith(id).classIds)}
        />
      )}
      {session.studentIds.length > 0 && (
        <Callout
          kind="brand"
          title={say("exams.makeUpFor", {
            students: say("common.studentCount", { count: session.studentIds.length }),
          })}
        />
      )}
      <SessionTimeFields />
      <SessionBookingFields
        exam={examWith(examId)}
        seatSummary={<SeatsAgainstStudents control={form.control} />}
      />
      <SwitchEntry name="examMode" label={say("exams.examMode")} hint={say("exams.examModeHint")} />
    </EditorPage>
  );
}
