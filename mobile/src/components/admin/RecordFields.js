import { USER_ROLES } from "@chalkbell/shared/roles.js";
import { useWatch } from "react-hook-form";
import { useWording } from "../../hooks/wording.js";
import { ColumnsOrStack } from "../Across.js";
import { SegmentsEntry } from "../fields/ChoiceEntry.js";
import { SwitchEntry } from "../fields/SwitchEntry.js";
import { NumberEntry, TextEntry } from "../fields/TextEntry.js";
import { RecordChoice } from "./RecordChoice.js";

const PROPER_NAME = { autoCapitalize: "words", autoCorrect: false };
const CODE = { autoCapitalize: "characters", autoCorrect: false };

export const roleChoices = ({ say }) =>
  USER_ROLES.map((value) => ({ value, label: say(`common.roles.${value}`) }));

export function UserFields() {
  const wording = useWording();
  const { say } = wording;
  const role = useWatch({ name: "role" });
  return (
    <>
      <TextEntry name="displayName" label={say("admin.fullName")} {...PROPER_NAME} />
      <TextEntry
        name="username"
        label={say("admin.users.username")}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <SegmentsEntry
        name="role"
        label={say("admin.users.role")}
        hint={say(`admin.users.roleHints.${role}`)}
        choices={roleChoices(wording)}
      />
    </>
  );
}

export function StudentFields() {
  const { say } = useWording();
  return (
    <>
      <TextEntry name="fullName" label={say("admin.fullName")} {...PROPER_NAME} />
      <TextEntry name="number" label={say("admin.students.number")} {...CODE} />
      <RecordChoice name="classId" records="classes" label={say("common.class")} />
      <SwitchEntry
        name="needsFrontSeat"
        label={say("admin.students.needsFrontSeat")}
        hint={say("admin.students.frontSeatHint")}
      />
    </>
  );
}

export function ClassFields() {
  const { say } = useWording();
  return (
    <>
      <ColumnsOrStack>
        <TextEntry name="name" label={say("admin.name")} {...CODE} />
        <NumberEntry name="grade" label={say("admin.classes.grade")} />
      </ColumnsOrStack>
      <RecordChoice
        name="teacherIds"
        records="users"
        label={say("admin.classes.teachers")}
        hint={say("admin.classes.teachersHint")}
      />
    </>
  );
}

export function SubjectFields() {
  const { say } = useWording();
  return <TextEntry name="name" label={say("admin.name")} />;
}

export function OutcomeFields() {
  const { say } = useWording();
  return (
    <>
      <RecordChoice name="subjectId" records="subjects" label={say("common.subject")} />
      <TextEntry name="code" label={say("admin.outcomes.code")} {...CODE} />
      <TextEntry name="text" label={say("admin.outcomes.text")} multiline />
    </>
  );
}
