import { Refusal } from "@chalkbell/shared/errors/index.js";
import { cornerMarkLists } from "./corner-marks.js";
import { decodePhoto } from "./decode-photo.js";
import { possibleFrames } from "./frames.js";
import { findCode } from "./read-code.js";

/** The reader's first stage. The code that it gives names the layout that the second stage needs. */
export default async function locateSheet(file) {
  const photo = await decodePhoto(file);
  let sawCorners = false;
  for (const marks of cornerMarkLists(photo)) {
    for (const corners of possibleFrames(photo, marks)) {
      sawCorners = true;
      const code = await findCode(photo, corners);
      if (code) return { photo, corners, code };
    }
  }
  throw new Refusal(sawCorners ? "photo_code_unreadable" : "photo_corners_missing");
}
