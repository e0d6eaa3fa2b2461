import { countBy, groupBy } from "es-toolkit";
import { useRouter } from "expo-router";
import { useQueuedPhotos } from "../../hooks/scans.js";
import { useWording } from "../../hooks/wording.js";
import { stageOf } from "../../services/photo-stages.js";
import { scanHref } from "../../services/result-links.js";
import { RecordCard } from "../Cards.js";

/** A card for each exam, or for this one alone, that has photos on the phone. It leads to them. */
export function QueuedPhotos({ examId }) {
  const { say } = useWording();
  const router = useRouter();
  const photos = useQueuedPhotos().filter(({ target }) => !examId || target.examId === examId);

  return Object.values(groupBy(photos, ({ target }) => target.examId)).map((ofExam) => {
    const { target } = ofExam[0];
    const counts = Object.entries(countBy(ofExam, stageOf))
      .map(([stage, count]) => say(`scans.stages.${stage}`, { count }))
      .join(" · ");
    return (
      <RecordCard
        key={target.examId}
        kind="exams"
        icon="images"
        title={examId ? say("scans.onThisPhone") : target.examTitle}
        subtitle={counts}
        onPress={() => router.push(scanHref(target))}
      />
    );
  });
}
