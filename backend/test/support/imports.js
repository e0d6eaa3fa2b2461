import { readdirSync, readFileSync } from "node:fs";
import { utils, write } from "@e965/xlsx";
import { okBody } from "../../../dev/support/api-client.js";

const FIXTURES = new URL("../fixtures/imports/", import.meta.url);

export const sampleFile = (name) => readFileSync(new URL(name, FIXTURES));

/** Each sample's `name`, with its `kind`, `fields`, `rows` and `problemRows`. */
export const SAMPLES = readdirSync(FIXTURES)
  .filter((name) => !name.endsWith(".json"))
  .map((name) => ({ name, ...JSON.parse(sampleFile(`${name}.expected.json`)) }));

export const textFile = (...lines) => Buffer.from(lines.join("\n"));

/** Takes each sheet by name, as rows of cells or as a SheetJS worksheet. */
export function workbookFile(sheets, bookType = "xlsx") {
  const book = utils.book_new();
  for (const [name, rows] of Object.entries(sheets)) {
    utils.book_append_sheet(book, Array.isArray(rows) ? utils.aoa_to_sheet(rows) : rows, name);
  }
  return write(book, { type: "buffer", bookType, compression: true });
}

const asField = (value) => (typeof value === "string" ? value : JSON.stringify(value));

export function sendImport(client, kind, bytes, fields = {}) {
  const request = client.post(`/imports/${kind}`).attach("file", bytes, "upload");
  for (const [name, value] of Object.entries(fields)) request.field(name, asField(value));
  return request;
}

/** What a worker reads from the file, with its `rows` drawn out. */
export async function readAs(kind, bytes, options) {
  const { default: read } = await import(`../../src/import/kinds/${kind}.js`);
  const reading = await read({ bytes, ...options });
  return { ...reading, rows: reading.entries.map((entry) => entry.row) };
}

/** Gives `save(client, lines, fields)`, which imports these lines of CSV below the header. */
export const importerOf = (kind, header) => (client, lines, fields) =>
  okBody(sendImport(client, kind, textFile(header, ...lines), { apply: true, ...fields }));
