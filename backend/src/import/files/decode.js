import { Refusal } from "@chalkbell/shared/errors/index.js";

export function decodeText(bytes, encoding = "utf-8") {
  const wrongEncoding = new Refusal("import_wrong_encoding", { encoding: encoding.toUpperCase() });
  let text;
  try {
    text = new TextDecoder(encoding, { fatal: true }).decode(bytes);
  } catch (error) {
    if (error instanceof RangeError) throw new Refusal("import_unknown_encoding", { encoding });
    throw wrongEncoding;
  }
  // No list holds these control characters, and tidying them away would take letters out of names.
  if (/[\0\x80-\x9f]/.test(text)) throw wrongEncoding;
  return text;
}
