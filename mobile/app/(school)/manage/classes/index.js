import { RecordList } from "../../../../src/components/admin/RecordList.js";
import { useWording } from "../../../../src/hooks/wording.js";

export default function ClassListScreen() {
  const { say } = useWording();
  return (
    <RecordList
      records="classes"
      describe={({ name, studentIds, teacherIds }) => ({
        title: name,
        subtitle: [
          say("common.studentCount", { count: studentIds.length }),
          say("admin.classes.teacherCount", { count: teacherIds.length }),
        ].join(" · "),
      })}
    />
  );
}
