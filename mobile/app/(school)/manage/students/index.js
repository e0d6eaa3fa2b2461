import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { RecordList } from "../../../../src/components/admin/RecordList.js";
import { ChoicePill } from "../../../../src/components/Pills.js";
import { asChoices, useClassList, useNames } from "../../../../src/hooks/school.js";
import { useWording } from "../../../../src/hooks/wording.js";

export default function StudentRollScreen() {
  const { say } = useWording();
  const [classId, setClassId] = useState(useLocalSearchParams().classId);
  const classes = useClassList();
  const className = useNames("/classes");
  const frontSeat = { kind: "brand", icon: "eye", label: say("admin.students.frontSeat") };

  return (
    <RecordList
      records="students"
      importKind="students"
      filter={{ classId }}
      pills={
        <ChoicePill
          label={say("common.class")}
          choices={asChoices(classes.data)}
          value={classId}
          onChange={setClassId}
        />
      }
      describe={(student) => ({
        title: student.fullName,
        subtitle: say("admin.students.classAndNumber", {
          class: className(student.classId),
          number: student.number,
        }),
        tag: student.needsFrontSeat && frontSeat,
      })}
    />
  );
}
