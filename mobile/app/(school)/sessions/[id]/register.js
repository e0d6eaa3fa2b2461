import { useLocalSearchParams } from "expo-router";
import { LoadedPage } from "../../../../src/components/LoadedPage.js";
import { Page } from "../../../../src/components/Page.js";
import { SessionRegister } from "../../../../src/components/seating/SessionRegister.js";
import { Vacancy } from "../../../../src/components/Vacancy.js";
import { useSessionRecord } from "../../../../src/hooks/exams.js";
import { useRegister } from "../../../../src/hooks/register.js";
import { useSessionHeader } from "../../../../src/hooks/session.js";
import { useWording } from "../../../../src/hooks/wording.js";

export default function SessionRegisterScreen() {
  const { id, groupId, studentId } = useLocalSearchParams();
  const { say, explain } = useWording();
  const sessionRead = useSessionRecord(id);
  const header = useSessionHeader(
    sessionRead.data,
    "checkmark-done",
    say("seating.register.title"),
  );

  const noRegister = (why) => (
    <Page {...header}>
      <Vacancy icon="people" title={why} />
    </Page>
  );

  return (
    <LoadedPage reads={[sessionRead, useRegister(id)]} {...header}>
      {(session, plan) => {
        if (session.cancelled)
          return noRegister(explain({ code: "register_of_cancelled_session" }));
        if (plan.students.length === 0) return noRegister(say("seating.noStudents"));
        return (
          <SessionRegister
            session={session}
            plan={plan}
            start={{ groupId, studentId }}
            {...header}
          />
        );
      }}
    </LoadedPage>
  );
}
