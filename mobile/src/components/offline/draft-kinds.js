import { planDraftKind } from "../plans/PlanDraft.js";
import { resultDraftKind } from "../results/ResultDraft.js";

/*
 * How the screen of unsent changes shows each collection's drafts:
 *   kind, icon                  its look
 *   describe(draft, wording)    gives `{ title, subtitle }`
 *   Version({ record, about })  draws one side of a conflict, and is also given the `other` side
 *   editorOf(draft)             the route that edits it
 */
export const DRAFT_KINDS = { "/plans": planDraftKind, "/results": resultDraftKind };
