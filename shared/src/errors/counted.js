/** "1 seat" or "2 seats". Turkish nouns stay the same after a number. */
export const counted = (count, noun) => `${count} ${noun}${count === 1 ? "" : "s"}`;
