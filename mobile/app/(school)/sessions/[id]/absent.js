import { useLocalSearchParams, useRouter } from "expo-router";
import { BigButton } from "../../../../src/components/BigButton.js";
import { Loaded } from "../../../../src/components/Loaded.js";
import { Page } from "../../../../src/components/Page.js";
import { AbsenteeList } from "../../../../src/components/seating/AbsenteeList.js";
import { useSessionRecord } from "../../../../src/hooks/exams.js";
import { useAbsentees, useRegister } from "../../../../src/hooks/register.js";
import { useSessionHeader } from "../../../../src/hooks/session.js";
import { useWording } from "../../../../src/hooks/wording.js";

export default function AbsenteesScreen() {
  const { id } = useLocalSearchParams();
  const { say } = useWording();
  const router = useRouter();
  const sessionRead = useSessionRecord(id);
  const absenteesRead = useAbsentees(id);
  const header = useSessionHeader(sessionRead.data, "person-remove", say("seating.absent.title"));

  const makeUp = absenteesRead.data?.makeUp;
  const footer = makeUp && (
    <BigButton
      icon="calendar"
      label={say("seating.absent.scheduleMakeUp", { count: makeUp.studentIds.length })}
      onPress={() => router.push(`/sessions/new?examId=${makeUp.examId}&makeUpFor=${id}`)}
    />
  );

  return (
    <Page footer={footer} {...header}>
      <Loaded reads={[sessionRead, useRegister(id), absenteesRead]}>
        {(session, plan, absentees) => (
          <AbsenteeList session={session} plan={plan} absentees={absentees} />
        )}
      </Loaded>
    </Page>
  );
}
