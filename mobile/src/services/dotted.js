/** The parts that have something to say, as one line. */
export const dotted = (...parts) => parts.filter(Boolean).join(" · ");
