import { useRouter } from "expo-router";
import { useWording } from "../../hooks/wording.js";
import { Vacancy } from "../Vacancy.js";

/** Says why no student of this list can be marked. */
export function NothingToMark({ marking }) {
  const { say } = useWording();
  const router = useRouter();
  const { exam, students, mayEditKeys } = marking;

  if (students.length === 0) {
    return (
      <Vacancy
        icon="people"
        title={say("results.noStudents")}
        message={say("common.addedInAdmin")}
      />
    );
  }
  if (students.some((student) => student.paperId)) {
    return (
      <Vacancy
        icon="lock-closed"
        title={say("results.notYours")}
        message={say("results.whoMarks")}
      />
    );
  }
  const writeKey = {
    label: say("results.writeKey"),
    icon: "key-outline",
    onPress: () => router.push(`/exams/${exam.id}/key`),
  };
  return (
    <Vacancy
      kind="exams"
      icon="key"
      title={say("results.noKey")}
      message={say("results.noKeyAdvice")}
      action={mayEditKeys && writeKey}
    />
  );
}
