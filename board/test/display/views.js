export const NOW = new Date("2027-01-07T06:16:19Z");

export const NOTHING = {
  language: "en",
  timeZone: "Europe/Istanbul",
  school: "Riverside High School",
  room: "A101",
  locked: false,
  exam: null,
  message: null,
  codeLength: 4,
};

export const LOCK = { ...NOTHING, locked: true };

export const MESSAGE = { ...NOTHING, message: { text: "Assembly in the hall at noon" } };

export const EXAM = {
  ...LOCK,
  exam: { title: "Mathematics", start: "2027-01-07T06:00:00Z", end: "2027-01-07T06:40:00Z" },
};
