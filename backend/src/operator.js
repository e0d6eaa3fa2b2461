import { runProgram } from "./config/run-program.js";
import { readDatabaseUrl } from "./config/settings.js";
import { openDatabase } from "./db/database.js";
import { migrate } from "./db/migrate.js";
import { readArguments } from "./operator/arguments.js";

await runProgram(async () => {
  const { command, values } = readArguments(process.argv.slice(2));
  const databaseUrl = readDatabaseUrl(process.env);
  await migrate(databaseUrl);

  const database = openDatabase(databaseUrl);
  const lines = await command.run({ database, now: () => new Date() }, values);
  await database.close();
  console.log(lines.join("\n"));
});
