import { photograph } from "./camera.js";
import { seededChance } from "./chance.js";
import { CAREFUL_PHOTO } from "./conditions.js";
import { markedPage } from "./marked-page.js";

/** The students who have a page in a printed document, in its order. */
export const studentIdsIn = (html) =>
  Array.from(html.matchAll(/data-student-id="(.*?)"/g), ([, id]) => id);

/**
 * A JPEG of one student's page from a document of printed sheets.
 *
 * `marks` has an entry for each question: the letters to fill ("B", "BD" or ""), or a style of
 * marks.js for each letter (`{ B: "tick", C: "erased" }`). `covered` is a run of question numbers
 * in one column to hide, and `conditions` changes those of a careful photo.
 */
export async function photographSheet({
  html,
  studentId,
  marks,
  covered = [],
  conditions,
  seed = 1,
}) {
  const chance = seededChance(seed);
  const all = { ...CAREFUL_PHOTO, ...conditions };
  const page = await markedPage(
    { html, studentId, marks, covered, photocopied: all.photocopied },
    chance,
  );
  return photograph(page, all, chance);
}
