import { keyBy, pick, uniq } from "es-toolkit";

/** The outcomes in these records' `outcomeIds`, archived ones too, by id and in order of code. */
export async function outcomesOf({ store }, records) {
  const ids = uniq(records.flatMap((record) => record.outcomeIds));
  const outcomes = await store.outcomes.all({ id: ids });
  return keyBy(
    outcomes.map((outcome) => pick(outcome, ["id", "subjectId", "code", "text"])),
    (outcome) => outcome.id,
  );
}
