import { resultDraftKind } from "../results/ResultDraft.js";

/*
 * How the screen of unsent changes shows each collection's drafts:
 *   kind, icon                  its look
 *   describe(draft, wording)    gives `{ title, subtitle }`
 *   Version({ record, about })  draws one side of a conflict: the draft's record or the server's
 *   editorOf(draft)             the route that edits it
 */
export const DRAFT_KINDS = { "/results": resultDraftKind };
