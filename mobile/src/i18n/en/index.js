import account from "./account.json";
import admin from "./admin.json";
import common from "./common.json";
import devices from "./devices.json";
import exams from "./exams.json";
import imports from "./imports.json";
import keys from "./keys.json";
import offline from "./offline.json";
import plans from "./plans.json";
import reports from "./reports.json";
import results from "./results.json";
import scans from "./scans.json";
import seating from "./seating.json";
import weeks from "./weeks.json";

export const en = {
  account,
  admin,
  common,
  devices,
  exams,
  imports,
  keys,
  offline,
  plans,
  reports,
  results,
  scans,
  seating,
  weeks,
};
