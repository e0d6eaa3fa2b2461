import { openTestSchool } from "../../../dev/support/test-school.js";

export { okBody } from "../../../dev/support/api-client.js";

/** Thursday 7 January 2027, 08:00 in the test school's zone. Each test starts then. */
export const TEST_START = "2027-01-07T05:00:00.000Z";

let instant = new Date(TEST_START);

/** The backend's clock, which stands still until a test moves it. */
export const clock = {
  now: () => instant,
  set(timestamp) {
    instant = new Date(timestamp);
  },
  advance({ days = 0, minutes = 0, seconds = 0 }) {
    clock.set(instant.getTime() + ((days * 24 * 60 + minutes) * 60 + seconds) * 1000);
  },
};

/** This test file's `{ url, parts, databaseUrl }`, filled in before its first test. */
export const backend = {};

export const newSchool = (fields) => openTestSchool(backend, fields);
