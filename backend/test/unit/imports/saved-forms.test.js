import { read, utils, write } from "@e965/xlsx";
import { range } from "es-toolkit";
import { unzipSync, zipSync } from "fflate";
import { describe, expect, test } from "vitest";
import { templateWorkbook } from "../../../src/import/templates.js";
import { readAs, sampleFile, SAMPLES, textFile, workbookFile } from "../../support/imports.js";

const FIRST_SHEET = "xl/worksheets/sheet1.xml";
const ALI = { class: "9/A", grade: 9, number: "007", fullName: "Ali Öz" };

const list = (number) => [
  ["Class", "Number", "Name"],
  ["9/A", number, "Ali Öz"],
];

const everySheet = (book, convert) => Object.values(book.Sheets).map(convert).join("\r\n");
const savedAs = (bookType) => (book) => write(book, { type: "buffer", bookType });
const separatedBy = (FS) => (book) =>
  textFile(everySheet(book, (sheet) => utils.sheet_to_csv(sheet, { FS })));

const FORMS = {
  xlsx: savedAs("xlsx"),
  xls: savedAs("biff8"),
  "XML Spreadsheet 2003": savedAs("xlml"),
  "a web page": (book) => textFile(everySheet(book, (sheet) => utils.sheet_to_html(sheet))),
  "CSV with commas": separatedBy(","),
  "CSV with semicolons": separatedBy(";"),
  "text with tabs": separatedBy("\t"),
  "a workbook with notes first and the columns reversed": (book) => {
    const reversed = Object.entries(book.Sheets).map(([name, sheet]) => [
      name,
      utils.sheet_to_json(sheet, { header: 1, raw: false, defval: "" }).map((row) => row.reverse()),
    ]);
    const notes = [
      ["Name", "Gül Kırtepe"],
      ["Checked", "yes"],
    ];
    return workbookFile({ Notes: notes, ...Object.fromEntries(reversed) });
  },
};

const TABLES = SAMPLES.filter(({ name, fields }) => !name.endsWith(".xml") && !fields.encoding);

describe.each(TABLES)("$name", ({ name, kind, rows, problemRows }) => {
  const open = () =>
    name.endsWith(".csv")
      ? read(new TextDecoder().decode(sampleFile(name)), { type: "string", raw: true })
      : read(sampleFile(name), { cellNF: true });

  test.each(Object.keys(FORMS))("reads the same when saved as %s", async (form) => {
    const reading = await readAs(kind, FORMS[form](open()));

    expect(reading.rows).toEqual(rows);
    expect(reading.problems.map((problem) => problem.row)).toEqual(problemRows);
  });
});

test("an Excel 95 workbook is read in the code page that it names", async () => {
  // SheetJS writes "_" for a letter outside ASCII, and always names code page 1252.
  const turkish = workbookFile({ List: list("007") }, "biff5")
    .toString("latin1")
    .replace("Ali _z", "Ali \xDEu")
    .replace("\x42\0\x02\0\xE4\x04", "\x42\0\x02\0\xE6\x04");

  const { rows } = await readAs("students", Buffer.from(turkish, "latin1"));

  expect(rows).toMatchObject([{ fullName: "Ali Şu" }]);
});

test("an OpenDocument spreadsheet is read", async () => {
  expect((await readAs("students", workbookFile({ List: list("007") }, "ods"))).rows).toEqual([
    ALI,
  ]);
});

test("Excel's sep= line is not counted as a row", async () => {
  const file = textFile("sep=;", "Class;Number;Name", '9/A;="007";Ali Öz', "9/A;8;");

  expect(await readAs("students", file)).toMatchObject({ rows: [ALI], problems: [{ row: 3 }] });
});

test("a web page's entities and inline tags become plain text", async () => {
  const file = textFile(
    "<html><table><tr><td>9. S&#305;n&#305;f / A &#350;ubesi</td></tr></table>",
    "<table><tr><th>No</th><th>Name</th></tr>",
    "<tr><td>007</td><td><b>Ali</b> &Ouml;z&nbsp;</td></tr></table></html>",
  );

  expect((await readAs("students", file)).rows).toEqual([ALI]);
});

test("UTF-16 text is read once its encoding is chosen", async () => {
  const file = Buffer.from("\uFEFFClass\tNumber\tName\r\n9/A\t007\tAli Öz", "utf16le");

  expect((await readAs("students", file, { encoding: "utf-16le" })).rows).toEqual([ALI]);
});

test("no garbled name is read from UTF-8 that was said to be Windows-1254", async () => {
  const file = textFile("Class,Number,Name", "9/A,1,Ali Öz", "9/A,2,Ayşe Ak", "9/A,3,İpek Su");

  expect((await readAs("students", file, { encoding: "windows-1254" })).rows).toEqual([]);
});

test("a link that covers a whole sheet does not keep it from being read", async () => {
  const parts = unzipSync(workbookFile({ List: list("007") }));
  const link = '<hyperlinks><hyperlink ref="A1:XFD1048576" location="A1"/></hyperlinks>';
  const xml = Buffer.from(parts[FIRST_SHEET]).toString().replace("</sheetData>", `$&${link}`);

  expect(
    (await readAs("students", zipSync({ ...parts, [FIRST_SHEET]: textFile(xml) }))).rows,
  ).toEqual([ALI]);
});

test("a hidden sheet is not read", async () => {
  const book = read(workbookFile({ Now: list("007"), Old: list("1") }));
  book.Workbook.Sheets[1].Hidden = 1;

  expect((await readAs("students", FORMS.xlsx(book))).rows).toEqual([ALI]);
});

const FILLED_IN = {
  students: ["9/A", "", "007", "Ali Öz"],
  staff: ["Ali Öz", "ali", "idareci"],
  outcomes: ["Fizik", "F.1", "Ölçer"],
  timetable: ["Ali Öz", "9/A", "Fizik", "Lab", "Salı", "08:30", "09:10"],
};

test.each(Object.keys(FILLED_IN))(
  "the %s template reads the same in both languages",
  async (kind) => {
    async function fillIn(language) {
      const book = read(await templateWorkbook(kind, language), { sheetRows: 10 });
      utils.sheet_add_aoa(book.Sheets[book.SheetNames[0]], [FILLED_IN[kind]], { origin: "A2" });
      return (await readAs(kind, FORMS.xlsx(book))).rows;
    }

    const english = await fillIn("en");

    expect(english).toHaveLength(1);
    expect(await fillIn("tr")).toEqual(english);
  },
);

const workbookWithSheet = (xml) =>
  zipSync(
    { ...unzipSync(sampleFile("students-grade-section.xlsx")), [FIRST_SHEET]: xml },
    { level: 1 },
  );

const manyRows = () =>
  textFile(
    range(50_002)
      .map((n) => `<row><c><v>${n}</v></c></row>`)
      .join(""),
  );

test.each([
  ["an empty file", () => textFile(""), "import_empty"],
  ["a header alone", () => textFile("Class,Number,Name"), "import_empty"],
  ["another kind of list", () => sampleFile("staff-plain.csv"), "import_no_header"],
  ["a PDF", () => textFile("%PDF-1.7"), "import_unreadable"],
  ["XML that is no table", () => sampleFile("timetable-asc.xml"), "import_unreadable"],
  [
    "half an .xlsx",
    () => sampleFile("students-grade-section.xlsx").subarray(0, 3000),
    "import_unreadable",
  ],
  [
    "the start of an .xls",
    () => sampleFile("students-eokul.xls").subarray(0, 3000),
    "import_unreadable",
  ],
  [
    "an open quote",
    () => textFile("Class,Number,Name", '9A,1,"Ali', "9A,2,Can"),
    "import_broken_quotes",
  ],
  ["a workbook of too many rows", () => workbookWithSheet(manyRows()), "import_too_many_rows"],
  [
    "a small workbook that unpacks hugely",
    () => workbookWithSheet(Buffer.alloc(2 ** 26)),
    "import_too_heavy",
  ],
])("%s is refused with its reason", async (_name, file, code) => {
  await expect(readAs("students", file())).rejects.toMatchObject({ code });
});

test("an encoding that does not exist is refused", async () => {
  const reading = readAs("students", textFile("a"), { encoding: "klingon" });

  await expect(reading).rejects.toMatchObject({ code: "import_unknown_encoding" });
});
