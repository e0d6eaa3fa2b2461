import { partition } from "es-toolkit";
import { useRouter } from "expo-router";
import { useWording } from "../../hooks/wording.js";
import { awaitsMarks } from "../../services/marking-list.js";
import { isUseless } from "../../services/photo-stages.js";
import { entryHref, resultsHref } from "../../services/result-links.js";
import { EqualColumns } from "../Across.js";
import { BigButton } from "../BigButton.js";
import { Page } from "../Page.js";
import { MarkingTally } from "../results/MarkingTally.js";
import { CardList } from "../Scroller.js";
import { GlyphButton } from "../Tappable.js";
import { GroupHeading } from "../Type.js";
import { Vacancy } from "../Vacancy.js";
import { RefusedPhoto, UnreadPhoto } from "./PhotoCard.js";

/** Between two sheets: how far the marking has got, the photos not yet read, and the camera. */
export function ScanDesk({ header, target, students, photos, capture }) {
  const { say } = useWording();
  const router = useRouter();
  const ownRoom = students.filter((student) => student.isInOwnRoom);
  const showsOwnRoom = ownRoom.some(awaitsMarks);
  const refusedFirst = partition(photos, (photo) => photo.problem).flat();
  // Whoever shoots again after a refusal has seen it, and should not have to clear it away.
  const failedShot = photos.length === 1 ? photos.find(isUseless) : undefined;

  const ownerOf = ({ details }) =>
    students.find(({ studentId }) => studentId === details?.studentId);

  const seeResults = {
    label: say("scans.seeResults"),
    icon: "list",
    // The list may already be open below this screen.
    onPress: () => router.dismissTo(resultsHref(target)),
  };
  const byHand = {
    label: say("results.byHand"),
    icon: "create-outline",
    onPress: () => router.push(entryHref(target)),
  };

  const tally = (
    <>
      {showsOwnRoom && (
        <GroupHeading>{say("results.ownRoom", { room: ownRoom[0].seat.roomName })}</GroupHeading>
      )}
      <MarkingTally students={showsOwnRoom ? ownRoom : students} />
      {photos.length > 0 && (
        <GroupHeading>{say("scans.photoCount", { count: photos.length })}</GroupHeading>
      )}
    </>
  );
  const nextStep = students.some(awaitsMarks) ? (
    <Vacancy
      kind="exams"
      icon="scan"
      title={say("scans.howTitle")}
      message={say("scans.how")}
      action={byHand}
    />
  ) : (
    <Vacancy
      kind="good"
      icon="checkmark-done"
      title={say("results.allMarked")}
      action={seeResults}
    />
  );
  const footer = (
    <EqualColumns>
      <BigButton
        tone="plain"
        icon="images-outline"
        label={say("scans.pick")}
        disabled={capture.isBusy}
        onPress={capture.pick}
      />
      <BigButton
        icon="camera"
        label={say("scans.take")}
        isBusy={capture.isBusy}
        onPress={() => capture.take(failedShot)}
      />
    </EqualColumns>
  );

  return (
    <Page {...header} action={<GlyphButton {...seeResults} />} footer={footer}>
      <CardList
        items={refusedFirst}
        header={tally}
        empty={nextStep}
        renderItem={(photo) =>
          photo.problem ? (
            <RefusedPhoto
              photo={photo}
              student={ownerOf(photo.problem)}
              onRetake={() => capture.take(photo)}
            />
          ) : (
            <UnreadPhoto photo={photo} />
          )
        }
      />
    </Page>
  );
}
