import { once } from "node:events";
import { Refusal } from "@chalkbell/shared/errors/index.js";
import multer from "multer";
import { turnsPerSchool } from "../turns.js";

const MEGABYTE = 1024 * 1024;
const ROOM_FOR_FIELDS = 2 * MEGABYTE;

// A phone that leaves the Wi-Fi half way through a file must not keep its school's turn.
const STALLED_MS = 15_000;

/**
 * Reads one multipart file into `req.file.buffer`, and the other fields into `req.body`.
 * A school has `atOnce` of these requests in hand. Its others wait, with their files unread.
 */
export function takesFile(field, { megabytes, atOnce = 6 }) {
  const fileSize = megabytes * MEGABYTE;
  const limits = { fileSize, files: 1, fields: 20, fieldSize: ROOM_FOR_FIELDS };
  const read = multer({ limits }).single(field);
  const inTurn = turnsPerSchool({ atOnce, mostWaiting: 200 });
  const tooLarge = () => new Refusal("too_large", { megabytes });

  function readFile(req, res, next) {
    req.socket.setTimeout(STALLED_MS);
    read(req, res, (error) => {
      req.socket.setTimeout(0);
      if (error?.code === "LIMIT_FILE_SIZE") return next(tooLarge());
      if (error || !req.file) return next(new Refusal("file_missing", { field }));
      return next();
    });
  }

  async function receive(req, res, next) {
    if (Number(req.get("content-length")) > fileSize + ROOM_FOR_FIELDS) throw tooLarge();
    await inTurn(req.school.institution.id, async () => {
      if (res.closed) return;
      readFile(req, res, next);
      await once(res, "close");
    });
  }
  return Object.assign(receive, { fileField: field });
}
