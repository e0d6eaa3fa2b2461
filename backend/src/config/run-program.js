import { Refusal } from "@chalkbell/shared/errors/index.js";
import { connectionAdvice } from "../db/connection-advice.js";
import { StartupError } from "./settings.js";

function adviceOn(error, databaseUrl) {
  if (error instanceof StartupError || error instanceof Refusal) return error.message;
  if (error.code === "EADDRINUSE") return `Port ${error.port} is in use. Free it, or set PORT.`;
  return connectionAdvice(error, databaseUrl);
}

/** Runs a command-line program. A failure that its user can mend gets advice, not a stack trace. */
export async function runProgram(main, databaseUrl = process.env.DATABASE_URL) {
  try {
    return await main();
  } catch (error) {
    console.error(adviceOn(error, databaseUrl) ?? error);
    return process.exit(1);
  }
}
