import { useSignedIn } from "../../hooks/runtime.js";
import { useWording } from "../../hooks/wording.js";
import { Vacancy } from "../Vacancy.js";

/** For photos whose exam was deleted, or is no longer the user's to mark, while they waited. */
export function StrandedPhotos({ photos, problem }) {
  const { say, explain } = useWording();
  const { photoQueue } = useSignedIn();
  return (
    <Vacancy
      kind="bad"
      icon="alert-circle"
      title={explain(problem)}
      message={say("scans.stranded")}
      action={{
        tone: "danger",
        label: say("scans.discardAll", { count: photos.length }),
        onPress: () => photos.forEach((photo) => photoQueue.discard(photo.id)),
      }}
    />
  );
}
