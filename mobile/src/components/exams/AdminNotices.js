import { useRouter } from "expo-router";
import { useClassList, useRoomList } from "../../hooks/school.js";
import { useWording } from "../../hooks/wording.js";
import { LicenceWarning } from "../admin/LicenceWarning.js";
import { RecordCard } from "../Cards.js";

/** What an administrator must not miss, on the tab that the app opens at. */
export function AdminNotices() {
  const { say } = useWording();
  const router = useRouter();
  const lacksBasics = [useClassList(), useRoomList()].some((read) => read.data?.length === 0);

  return (
    <>
      <LicenceWarning />
      {lacksBasics && (
        <RecordCard
          kind="brand"
          icon="flag"
          title={say("exams.setUp")}
          subtitle={say("exams.setUpHint")}
          onPress={() => router.navigate("/admin")}
        />
      )}
    </>
  );
}
