import { runProgram } from "../../src/config/run-program.js";
import { createScratchDatabase, DEV_DATABASE_URL } from "../../../dev/support/databases.js";

/** Migrates one database for the run, which each test file clones. */
export default async function prepareTemplate(project) {
  const template = await runProgram(createScratchDatabase, DEV_DATABASE_URL);
  project.provide("templateUrl", template.url);
  return template.drop;
}
