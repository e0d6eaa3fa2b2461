import { unsafeUniformIntDistribution, xoroshiro128plus } from "pure-rand";

const FRACTIONS = 2 ** 30;

/** Random choices that repeat for the same seed. Never for secrets. */
export function seededRandom(seed) {
  // Without the jump, neighbouring seeds start with nearly the same numbers.
  const generator = xoroshiro128plus(seed).jump();
  const below = (limit) => unsafeUniformIntDistribution(0, limit - 1, generator);

  return {
    below,
    fraction: () => below(FRACTIONS) / FRACTIONS,
    pick: (items) => items[below(items.length)],

    shuffled(items) {
      const result = [...items];
      for (let last = result.length - 1; last > 0; last -= 1) {
        const other = below(last + 1);
        [result[last], result[other]] = [result[other], result[last]];
      }
      return result;
    },
  };
}
