import { Refusal } from "@chalkbell/shared/errors/index.js";
import { nameKey } from "@chalkbell/shared/text.js";
import { requireLive } from "../references.js";
import {
  effectOn,
  indexPreferringLive,
  namedRecords,
  pendingWrites,
  previewOrSave,
} from "./changes.js";
import { readInWorker } from "./reading.js";

const outcomeKey = ({ subjectId, code }) => `${subjectId} ${nameKey(code)}`;

async function planOutcomes({ store }, entries, chosenSubjectId) {
  const outcomes = indexPreferringLive(await store.outcomes.all(), outcomeKey);
  const subjects = await namedRecords(store.subjects);
  const writes = pendingWrites(store.outcomes);

  const effects = entries.map(({ row: { subject, code, text } }) => {
    const subjectId = subject ? subjects.claim(subject).id : chosenSubjectId;
    if (!subjectId) return { action: "skipped" };

    const known = outcomes.get(outcomeKey({ subjectId, code }));
    if (!known) {
      writes.insert({ subjectId, code, text });
      return { action: "added" };
    }
    const effect = effectOn(known, { text: known.text }, { text });
    if (effect.action !== "unchanged") writes.update(known, { text, archived: false });
    return effect;
  });
  const needsSubject = effects.some((effect) => effect.action === "skipped");

  return {
    report: { effects, needsSubject, newSubjects: subjects.newNames },
    async write() {
      if (needsSubject) throw new Refusal("import_subject_needed");
      await subjects.write();
      await writes.write();
    },
  };
}

export async function importOutcomes(school, upload, { apply, subjectId }) {
  const { subjects } = school.store;
  if (subjectId) await requireLive(subjects, [subjectId]);
  const chosenSubject = subjectId && (await subjects.getById(subjectId)).name;
  const reading = await readInWorker(school, "outcomes", { ...upload, chosenSubject });
  const plan = (school) => planOutcomes(school, reading.entries, subjectId);
  return { reading, report: await previewOrSave(school, apply, plan) };
}
