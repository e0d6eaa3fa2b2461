import { Refusal } from "@chalkbell/shared/errors/index.js";
import { unzipSync, zipSync } from "fflate";
import { requireRowsWithinLimit } from "./row-limit.js";

// Enough for 50,000 rows of about 25 columns.
const MAX_UNPACKED_BYTES = 64 * 1024 * 1024;

const PICTURE = /\.(png|jpe?g|gif|bmp|tiff?|emf|wmf)$/i;
const END_OF_FILLED_ROW = /<\/(?<!<v><\/)(v|is)><\/c>(<c [^<>]*\/>)*<\/row>/g;

function countFilledRows(parts) {
  let count = 0;
  for (const [name, bytes] of Object.entries(parts)) {
    if (!name.startsWith("xl/worksheets/")) continue;
    count += Buffer.from(bytes).toString("latin1").match(END_OF_FILLED_ROW)?.length ?? 0;
  }
  return count;
}

/**
 * The same workbook without compression, unless it is too large. SheetJS would inflate a small
 * file to any size, where fflate writes no more than each part declares.
 */
export function unpackWithinLimits(bytes) {
  let unpacked = 0;
  const parts = unzipSync(bytes, {
    filter({ name, size, originalSize }) {
      if (PICTURE.test(name)) return false;
      unpacked += Math.max(size, originalSize);
      if (unpacked > MAX_UNPACKED_BYTES) throw new Refusal("import_too_heavy");
      return true;
    },
  });
  requireRowsWithinLimit(countFilledRows(parts));
  return zipSync(parts, { level: 0 });
}
