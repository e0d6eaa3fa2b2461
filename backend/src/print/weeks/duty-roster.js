import { html } from "../html.js";
import { sessionListPages } from "./session-lists.js";
import { WEEK_WORDS } from "./words.js";

export function dutyRosterPages({ institution, range, supervisors, unwatched }) {
  const words = WEEK_WORDS[institution.language];
  const signed = supervisors.map((list) => ({
    ...list,
    note: html`${words.duties(list.entries.length)} · ${words.signature} <i class="blank"></i>`,
  }));
  const lists = [{ name: words.noSupervisor, entries: unwatched }, ...signed];
  return sessionListPages({ institution, range, title: words.roster, lists });
}
