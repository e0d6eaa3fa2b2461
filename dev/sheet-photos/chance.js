import { seededRandom } from "@chalkbell/backend/random.js";

export function seededChance(seed) {
  const random = seededRandom(seed);
  return {
    ...random,
    between: (least, most) => least + (most - least) * random.fraction(),
    happens: (likelihood) => random.fraction() < likelihood,
  };
}
