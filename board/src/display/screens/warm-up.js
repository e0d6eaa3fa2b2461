import { panelsOf } from "./index.js";
import { pixelsOf } from "./rasteriser.js";

const ALPHABET = "abcçdefgğhıijklmnoöpqrsştuüvwxyz";
const SAMPLE = `${ALPHABET} ${ALPHABET.toLocaleUpperCase("tr")} 0123456789 .,:;!?'()/- `.repeat(3);
const MONITOR = { x: 0, y: 0, width: 1920, height: 1080 };

/**
 * Draws a long message that nobody sees. That measures the usual letters and has the rasteriser
 * compiled in full, which would otherwise delay the first real message.
 */
export function warmUp() {
  for (const panel of panelsOf({ message: { text: SAMPLE } }, MONITOR)) pixelsOf(panel);
}
