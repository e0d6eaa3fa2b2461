import { decodeHTML } from "entities";

/** The hidden fields of the sign-in page's form, which a browser would send back. */
export function hiddenFields(page) {
  const inputs = page.matchAll(/type="hidden"\s+name="([^"]+)"\s+value="([^"]*)"/g);
  return Object.fromEntries([...inputs].map(([, name, value]) => [name, decodeHTML(value)]));
}
