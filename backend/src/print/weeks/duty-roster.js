import { html } from "../html.js";
import { sessionListPages } from "./session-lists.js";
import { WEEK_WORDING } from "./wording.js";

export function dutyRosterPages({ institution, range, supervisors, unwatched }) {
  const words = WEEK_WORDING[institution.language];
  const signed = supervisors.map((list) => ({
    ...list,
    note: html`${words.duties(list.entries.length)} · ${words.signature} <i class="blank"></i>`,
  }));
  const lists = [{ name: words.noSupervisor, entries: unwatched }, ...signed];
  return sessionListPages({ institution, range, title: words.roster, lists });
}
