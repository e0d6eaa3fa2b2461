import { Refusal } from "@chalkbell/shared/errors/index.js";
import { nameKey } from "@chalkbell/shared/text.js";
import { findHolder } from "../references.js";

export async function requireFreeName(queries, name, ownId) {
  const holder = await findHolder(queries, { nameKey: nameKey(name) }, ownId);
  if (holder) throw new Refusal("name_taken", { name: holder.name });
}
