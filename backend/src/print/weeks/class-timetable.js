import { sessionListPages } from "./session-lists.js";
import { WEEK_WORDS } from "./words.js";

export function classTimetablePages({ institution, range, classes }) {
  const words = WEEK_WORDS[institution.language];
  const lists = classes.map((list) => ({ ...list, note: words.exams(list.entries.length) }));
  return sessionListPages({ institution, range, title: words.timetable, lists });
}
