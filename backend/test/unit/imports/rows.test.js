import { utils } from "@e965/xlsx";
import { describe, expect, test } from "vitest";
import { readAs, sampleFile, textFile, workbookFile } from "../../support/imports.js";

const column = (reading, field) => reading.rows.map((row) => row[field]);
const faults = (reading) => reading.problems.map((problem) => problem.code);

describe("students", () => {
  const read = (...lines) => readAs("students", textFile(...lines));
  const HEADER = ["Class", "Number", "Name"];

  test.each([
    ["09.Oca;1;Ali Öz", "import_value_converted"],
    ["9:00 AM;1;Ali Öz", "import_value_converted"],
    ["9A;1,23E+11;Ali Öz", "import_value_converted"],
    ["9A;1;#REF!", "import_value_converted"],
    ["9A;1;Ay?e Öz", "import_value_garbled"],
    ["9A;;Ali Öz", "import_value_missing"],
    ["Maple;1;Ali Öz", "import_class_without_grade"],
    ["9A;1;Öz;Ali", "import_extra_cells"],
    [`9A;${"1".repeat(21)};Ali Öz`, "import_value_too_long"],
  ])("the row %s is the problem %s", async (line, code) => {
    expect(faults(await read("Class;Number;Name", line))).toEqual([code]);
  });

  test.each([
    ["9A;2;;Ak", "The first name is missing"],
    ["9A;2;Can;", "The last name is missing"],
  ])("half a name, as in %s, is a problem", async (line, message) => {
    const reading = await read("Sınıf;No;Adı;Soyadı", "9A;1;Ali;Öz", line);

    expect(reading).toMatchObject({
      rows: [{ fullName: "Ali Öz" }],
      problems: [{ row: 3, message }],
    });
  });

  test("a full name needs neither of its halves", async () => {
    const reading = await read("Class;No;Full name;First name;Last name", "9A;1;Ali Öz;;Öz");

    expect(column(reading, "fullName")).toEqual(["Ali Öz"]);
  });

  test("a class that a workbook stores as a date is a problem", async () => {
    const file = workbookFile({ List: [HEADER, [{ t: "n", v: 46031, z: "d-m" }, 1, "Ali Öz"]] });

    expect(faults(await readAs("students", file))).toEqual(["import_value_converted"]);
  });

  test("a number shown with separators or decimals is read plain", async () => {
    const reading = await read("Class;Number;Name", "9A;2.106;Ali", "9A;2107,00;Can");

    expect(column(reading, "number")).toEqual(["2106", "2107"]);
  });

  test("a row counter is not taken for the student number", async () => {
    const reading = await read("NO;SINIFI;OKUL NO;ADI SOYADI", "1;9A;482;Ali Öz");

    expect(column(reading, "number")).toEqual(["482"]);
  });

  test("Sınıf beside Şube is the grade", async () => {
    const reading = await read("Sınıf;Şube;No;Ad", "9;A;1;Ali", "10. Sınıf;İ Şubesi;2;Can");

    expect(column(reading, "class")).toEqual(["9/A", "10/İ"]);
  });

  test("a block with no grade in its title does not join the class above", async () => {
    const reading = await read(
      ...["1. Sınıf / A Şubesi Sınıf Listesi", "No;Ad", "1;Ali"],
      ...["Anasınıfı / A Şubesi Sınıf Listesi", "No;Ad", "2;Can"],
    );

    expect(reading).toMatchObject({ rows: [{ class: "1/A" }], problems: [{ row: 6 }] });
  });

  test("a sheet named after a class gives that class", async () => {
    const list = (number) => [
      ["No", "Ad"],
      [number, "Ali"],
    ];
    const reading = await readAs("students", workbookFile({ "9-A": list(1), "9B": list(2) }));

    expect(column(reading, "class")).toEqual(["9/A", "9/B"]);
  });

  test("a class merged down its column belongs to each row", async () => {
    const sheet = utils.aoa_to_sheet([HEADER, ["9A", 1, "Ali"], [null, 2, "Can"]]);
    sheet["!merges"] = [utils.decode_range("A2:A3")];

    expect(column(await readAs("students", workbookFile({ sheet })), "class")).toEqual([
      "9A",
      "9A",
    ]);
  });

  test("one class cannot be in two grades", async () => {
    const reading = await read("Class;Grade;No;Name", "Oak;7;1;Ali", "Oak;8;2;Can");

    expect(faults(reading)).toEqual(["import_grade_differs"]);
  });
});

describe("staff", () => {
  const read = (...lines) => readAs("staff", textFile(...lines));

  test.each([
    ["YÖNETİCİ", "admin"],
    ["Müdür Başyardımcısı", "manager"],
    ["Deputy Head", "manager"],
    ["Rehber Öğretmen", "teacher"],
    ["Admin assistant", "teacher"],
  ])("the title %s gives the role %s", async (title, role) => {
    expect(column(await read("Name;Role", `Ali Öz;${title}`), "role")).toEqual([role]);
  });

  test("a list of names alone is read without its footer", async () => {
    const reading = await read("Name", "Öz, Ali", "Can Ak", "Printed on 07.01.2027");

    expect(column(reading, "displayName")).toEqual(["Öz, Ali", "Can Ak"]);
  });

  test("an empty column of first names is a problem in every row", async () => {
    const reading = await read("First name;Last name;Role", ";Öz;teacher", ";Ak;");

    expect(faults(reading)).toEqual(["import_value_missing", "import_value_missing"]);
  });

  test("a repeated or malformed username is a problem", async () => {
    const reading = await read("Name;Username", "Ali;ali", "Ali Can;ALİ", "Can;c a n");

    expect(faults(reading)).toEqual(["import_repeated", "username_format"]);
  });

  test("a class list is not taken for a staff list", async () => {
    const reading = readAs("staff", sampleFile("students-turkish.csv"));

    await expect(reading).rejects.toMatchObject({ code: "import_no_header" });
  });
});

describe("outcomes", () => {
  const readPlan = (...cells) =>
    readAs(
      "outcomes",
      workbookFile({ Plan: [["Hafta", "Kazanımlar"], ...cells.map((cell) => [1, cell])] }),
    );

  test("a cell may hold several outcomes, with their steps", async () => {
    const { rows } = await readPlan(
      "9.1.1.1. Ölçer.\na) Tartar.\n9.1.1.2. Çizer. 9.1.1.3. Anlatır.",
    );

    expect(rows.map(({ code, text }) => `${code}=${text}`)).toEqual([
      "9.1.1.1=Ölçer.",
      "9.1.1.2=Çizer.",
      "9.1.1.3=Anlatır.",
    ]);
  });

  test("an outcome with no code is a problem, and an exam week is not", async () => {
    const { problems } = await readPlan("SINAV HAFTASI", "29.10.2026 Cumhuriyet Bayramı", "Ölçer.");

    expect(problems).toMatchObject([{ row: 4, details: { field: "code" } }]);
  });

  test("a code that comes again with other words is a problem", async () => {
    expect(faults(await readPlan("F.9.1 Ölçer.", "F.9.1 Çizer."))).toEqual(["import_repeated"]);
  });
});

describe("timetable", () => {
  const HEADER = "Teacher;Class;Subject;Room;Day;Start;End";
  const read = (...lines) => readAs("timetable", textFile(HEADER, ...lines));

  test.each(["13:25:00", "13.25", "1325", "1:25 PM", "0,559027778", "30.12.1899 13:25"])(
    "%s is 13:25",
    async (time) => {
      expect(column(await read(`Ali Öz;9A;Art;Lab;Mon;${time};14:00`), "startTime")).toEqual([
        "13:25",
      ]);
    },
  );

  test("times that a workbook stores as parts of a day are read to the minute", async () => {
    const times = [{ t: "n", v: 0.354166666, z: "h:mm AM/PM" }, 0.381944444];
    const file = workbookFile({
      Week: [HEADER.split(";"), ["Ali", "9A", "Art", "", "Çarş.", ...times]],
    });

    expect((await readAs("timetable", file)).rows).toMatchObject([
      { room: null, day: 3, startTime: "08:30", endTime: "09:10" },
    ]);
  });

  test.each([
    ["Mon;8.5;10:00", "import_bad_time"],
    ["Someday;09:00;10:00", "import_bad_day"],
    ["Mon;10:00;09:00", "ends_before_start"],
  ])("the slot %s is the problem %s", async (slot, code) => {
    expect(faults(await read(`Ali Öz;9A;Art;Lab;${slot}`))).toEqual([code]);
  });

  test("a slot gives a row for each teacher and class in it", async () => {
    expect((await read("Ali Öz / Can Ak;9/A, 9/B;Art;Lab;Mon;9:00;9:40")).rows).toHaveLength(4);
  });

  test("a teacher in two rooms at once is a problem, and a repeated row is not", async () => {
    const lesson = "Ali Öz;9A;Art;Lab;Mon;9:00;9:40";

    const { problems } = await read(lesson, lesson, "ALİ ÖZ;9B;Art;Hall;Mon;9:20;10:00");

    expect(problems).toMatchObject([{ row: 4, code: "lesson_clash" }]);
  });
});
