import { Refusal } from "@chalkbell/shared/errors/index.js";
import multer from "multer";

const MEGABYTE = 1024 * 1024;
const ROOM_FOR_FIELDS = 2 * MEGABYTE;

/** Reads one multipart file into `req.file.buffer`, and the other fields into `req.body`. */
export function takesFile(field, { megabytes }) {
  const fileSize = megabytes * MEGABYTE;
  const limits = { fileSize, files: 1, fields: 20, fieldSize: ROOM_FOR_FIELDS };
  const read = multer({ limits }).single(field);

  function receive(req, res, next) {
    const tooLarge = () => new Refusal("too_large", { megabytes });
    if (Number(req.get("content-length")) > fileSize + ROOM_FOR_FIELDS) throw tooLarge();

    read(req, res, (error) => {
      if (error?.code === "LIMIT_FILE_SIZE") return next(tooLarge());
      if (error || !req.file) return next(new Refusal("file_missing", { field }));
      return next();
    });
  }
  return Object.assign(receive, { fileField: field });
}
