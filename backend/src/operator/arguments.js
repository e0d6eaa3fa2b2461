import { parseArgs } from "node:util";
import { parseOrRefuse } from "@chalkbell/shared/schemas/problems.js";
import { camelCase, mapKeys, mapValues } from "es-toolkit";
import { z } from "zod";
import { StartupError } from "../config/settings.js";
import { COMMANDS } from "./commands.js";

function usage() {
  const lines = Object.entries(COMMANDS).map(([name, { options }]) => {
    const flags = Object.entries(options).map(([flag, schema]) =>
      schema.safeParse(undefined).success ? `[--${flag} …]` : `--${flag} …`,
    );
    return `  npm run operator -- ${name} ${flags.join(" ")}`;
  });
  return ["Usage:", ...lines].join("\n");
}

function readFlags(args, options) {
  try {
    return parseArgs({ args, options: mapValues(options, () => ({ type: "string" })) }).values;
  } catch (error) {
    throw new StartupError(`${error.message}\n${usage()}`);
  }
}

export function readArguments([name, ...args]) {
  if (!Object.hasOwn(COMMANDS, name)) throw new StartupError(usage());
  const command = COMMANDS[name];
  const flags = parseOrRefuse(z.object(command.options), readFlags(args, command.options));
  return { command, values: mapKeys(flags, (_value, flag) => camelCase(flag)) };
}
