import { expect, test } from "vitest";
import { classOnSeat, nameLinesOnSeat } from "../../src/components/seating/seat-words.js";

test.each([
  ["Ayşe Nur Işık", ["Ayşe I."]],
  ["Ayşe", ["Ayşe"]],
  ["Zeynep Aksoy", ["Zeynep A."]],
  ["Muhammed Öztürk", ["Muhammed", "Ö."]],
  ["Anne-Charlotte İnce", ["Anne İ."]],
  ["Ali-Can Tan", ["Ali-Can", "T."]],
  ["Ada (Kaya)", ["Ada K."]],
])("the name %s is %j on a seat", (fullName, lines) => {
  expect(nameLinesOnSeat(fullName)).toEqual(lines);
});

test.each([
  ["10/İ", "10/İ"],
  ["9A Fen", "9A Fen"],
  ["9A Bilişim Teknolojileri", "9A BT"],
  ["Hazırlık-B", "H-B"],
  ["Anadolu Meslek 11 Elektrik", "AM 11 E"],
])("the class %s is %s on a seat", (className, shown) => {
  expect(classOnSeat(className)).toBe(shown);
});
