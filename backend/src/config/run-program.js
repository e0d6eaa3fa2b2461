import { Refusal } from "@chalkbell/shared/errors/index.js";
import { connectionAdvice } from "../db/connection-advice.js";
import { StartupError } from "./settings.js";

/** Runs a command-line program. A failure that its user can mend gets advice, not a stack trace. */
export async function runProgram(main, databaseUrl = process.env.DATABASE_URL) {
  try {
    return await main();
  } catch (error) {
    const isExplained = error instanceof StartupError || error instanceof Refusal;
    console.error(isExplained ? error.message : (connectionAdvice(error, databaseUrl) ?? error));
    return process.exit(1);
  }
}
