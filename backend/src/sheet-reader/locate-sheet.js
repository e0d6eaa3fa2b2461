import { Refusal } from "@chalkbell/shared/errors/index.js";
import { findCornerMarks } from "./corner-marks.js";
import { decodePhoto } from "./decode-photo.js";
import { possibleFrames } from "./frames.js";
import { findCode } from "./read-code.js";

/** The reader's first stage. The code that it gives names the layout that the second stage needs. */
export default async function locateSheet(file) {
  const photo = await decodePhoto(file);
  const frames = possibleFrames(photo, findCornerMarks(photo));
  if (frames.length === 0) throw new Refusal("photo_corners_missing");

  for (const corners of frames) {
    const code = await findCode(photo, corners);
    if (code) return { photo, corners, code };
  }
  throw new Refusal("photo_code_unreadable");
}
