import { isEqual, pick } from "es-toolkit";
import { digest } from "../auth/secrets.js";

// A phone that lost a reply sends its write again, perhaps after someone has edited the record.
// So a record keeps a digest of each of its latest writes, in `writeDigests`. A write is
// `{ version, content }`: the version that it started from, if any, and the fields that it sets.

const WRITES_REMEMBERED = 20;
const DIGEST_LENGTH = 16;

const digestOf = ({ version, content }) =>
  digest(JSON.stringify([version, content])).slice(0, DIGEST_LENGTH);

export const holdsContent = (record, content) =>
  isEqual(pick(record, Object.keys(content)), content);

export const hasTakenEffect = (record, write) =>
  holdsContent(record, write.content) || record.writeDigests.includes(digestOf(write));

/** The fields to store for this write. A new record has no `before`. */
export const withDigest = (write, before) => ({
  ...write.content,
  writeDigests: [...(before?.writeDigests ?? []), digestOf(write)].slice(-WRITES_REMEMBERED),
});

export const withoutDigests = ({ writeDigests, ...record }) => record;
