import { compareNames, foldForSearch } from "@chalkbell/shared/text.js";
import { spellingKey } from "../../import/names.js";
import { groupsOf } from "./changes.js";

const MAX_STEM_WORD = 25;

export const personKey = ({ displayName }) => spellingKey(displayName);

/** Gives a function that makes "ayse.demir", then "ayse.demir2", avoiding the `taken` ones. */
export function usernameMaker(taken) {
  const used = new Set(taken);
  const lastSuffixes = new Map();
  return (displayName) => {
    const words = foldForSearch(displayName)
      .replace(/['’]/g, "")
      .match(/[a-z0-9]+/g) ?? ["user"];
    const ends = words.length > 1 ? [words[0], words.at(-1)] : words;
    const stem = ends.map((word) => word.slice(0, MAX_STEM_WORD)).join(".");

    let suffix = lastSuffixes.get(stem) ?? 1;
    let username = stem;
    while (used.has(username)) username = stem + (suffix += 1);
    lastSuffixes.set(stem, suffix);
    used.add(username);
    return username;
  };
}

/**
 * Adds to each entry its `user`, if there is one: by username, or by name for a row without.
 * `isCertain` is false where namesakes could be paired either way.
 */
export function matchStaff(entries, users) {
  const liveFirst = users.toSorted(
    (a, b) => a.archived - b.archived || compareNames(a.username, b.username),
  );
  const byUsername = groupsOf(liveFirst, (user) => user.username);
  const listed = new Set(entries.map(({ row }) => row.username));

  // An archived account cannot come back under a username that has passed to someone else.
  const unlisted = liveFirst.filter(
    (user) => !listed.has(user.username) && byUsername.get(user.username)[0] === user,
  );
  const byName = groupsOf(unlisted, personKey);
  const rowsByName = groupsOf(
    entries.filter(({ row }) => !row.username),
    ({ row }) => personKey(row),
  );

  return entries.map((entry) => {
    const { row } = entry;
    const name = personKey(row);
    if (row.username) {
      // A newcomer who is given a leaver's username does not inherit their account.
      const isTheirs = (user) => !user.archived || personKey(user) === name;
      return { ...entry, user: byUsername.get(row.username)?.find(isTheirs), isCertain: true };
    }
    const namesakes = byName.get(name) ?? [];
    const user = namesakes.shift();
    const isCertain =
      rowsByName.get(name).length === 1 && namesakes.every((other) => other.archived);
    return { ...entry, user, isCertain };
  });
}
