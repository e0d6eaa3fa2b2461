import { shareAsync } from "expo-sharing";
import { beforeEach, expect, test, vi } from "vitest";
import { documents } from "../../src/services/phone/documents.js";
import { files } from "../support/memory-files.js";

vi.mock("expo-file-system", () => import("../support/memory-files.js"));
vi.mock("expo-sharing", () => ({ shareAsync: vi.fn() }));
vi.mock("expo-print", () => ({
  async printToFileAsync() {
    files.set("cache/Print/printed.pdf", "pages");
    return { uri: "cache/Print/printed.pdf", base64: "pages" };
  },
}));
vi.mock("expo-document-picker", () => ({
  async getDocumentAsync() {
    files.set("cache/DocumentPicker/copy.csv", "Ada Kaya");
    return { assets: [{ uri: "cache/DocumentPicker/copy.csv", name: "9A.csv", size: 8 }] };
  },
}));

beforeEach(() => files.clear());

test("a class's name makes no folder in a shared file's path", async () => {
  await documents.sharePdf({ html: "", name: "Yazılı 10/İ" });

  expect(shareAsync.mock.lastCall[0]).toBe("cache/shared/Yazılı-10-İ.pdf");
});

test.each([
  ["shared PDF", () => documents.sharePdf({ html: "", name: "Passwords" })],
  ["shared workbook", () => documents.shareFile({ bytes: "marks", name: "Marks.xlsx" })],
  ["picked list", () => documents.pickFile()],
])("no copy of a %s is left once they are forgotten", async (_kind, handle) => {
  await handle();

  documents.forgetShared();

  expect([...files.keys()]).toEqual([]);
});
