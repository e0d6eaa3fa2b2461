const LETTERS_ON_A_LINE = 9;

const initialOf = (word) => word.match(/\p{L}/u)?.[0] ?? "";

// "Hazırlık-A" is "H-A", so that it still differs from "Hazırlık-B".
const initialsOf = (word) => word.replace(/(\p{L})\p{L}*/gu, "$1");

/** "Ada Nur Kaya" is the one line "Ada K.". A longer first name has a line to itself. */
export function nameLinesOnSeat(fullName) {
  const [first, ...others] = fullName.split(" ");
  const [called] = first.length > LETTERS_ON_A_LINE ? first.split("-") : [first];
  if (others.length === 0) return [called];

  const words = [called, `${initialOf(others.at(-1))}.`];
  const oneLine = words.join(" ");
  return oneLine.length > LETTERS_ON_A_LINE ? words : [oneLine];
}

/** A long name keeps its numbers and initials: "9A Bilişim Teknolojileri" is "9A BT". */
export function classOnSeat(className) {
  if (className.length <= LETTERS_ON_A_LINE) return className;
  return className
    .split(" ")
    .map((word) => (/\d/.test(word) ? ` ${word} ` : initialsOf(word)))
    .join("")
    .trim();
}
