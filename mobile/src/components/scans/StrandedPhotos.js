import { useGoBack } from "../../hooks/leaving.js";
import { useSignedIn } from "../../hooks/runtime.js";
import { useWording } from "../../hooks/wording.js";
import { Vacancy } from "../Vacancy.js";

/** For an exam that was deleted, or is no longer the user's to mark, with any photos left of it. */
export function StrandedPhotos({ photos, problem }) {
  const { say, explain } = useWording();
  const { photoQueue } = useSignedIn();
  const goBack = useGoBack();
  const count = photos.length;

  async function discardAndLeave() {
    for (const photo of photos) await photoQueue.discard(photo.id);
    goBack();
  }

  return (
    <Vacancy
      kind="bad"
      icon="alert-circle"
      title={explain(problem)}
      message={count > 0 && say("scans.stranded")}
      action={
        count > 0 && {
          tone: "danger",
          label: say("scans.discardAll", { count }),
          onPress: discardAndLeave,
        }
      }
    />
  );
}
