import { Refusal } from "@chalkbell/shared/errors/index.js";
import { unzipSync, zipSync } from "fflate";
import { requireRowsWithinLimit } from "./limits.js";

// Enough for 50,000 rows of about 25 columns.
const MAX_UNPACKED_BYTES = 64 * 1024 * 1024;

const PICTURE = /\.(png|jpe?g|gif|bmp|tiff?|emf|wmf)$/i;
const END_OF_FILLED_ROW = /<\/(?<!<v><\/)(v|is)><\/c>(<c [^<>]*\/>)*<\/row>/g;

// SheetJS makes a cell for each one that a link covers, and a link can cover a whole sheet.
const HYPERLINK = /<(\w+:)?hyperlink [^<>]*>/g;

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

  let filledRows = 0;
  for (const name of Object.keys(parts).filter((part) => part.startsWith("xl/worksheets/"))) {
    const xml = Buffer.from(parts[name]).toString("latin1");
    filledRows += xml.match(END_OF_FILLED_ROW)?.length ?? 0;
    requireRowsWithinLimit(filledRows);
    parts[name] = Buffer.from(xml.replace(HYPERLINK, ""), "latin1");
  }
  return zipSync(parts, { level: 0 });
}
