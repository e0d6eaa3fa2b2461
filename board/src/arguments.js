import { parseArgs } from "node:util";
import { z } from "zod";

const USAGE = `Usage: npm run board -- COMMAND

  pair      --server URL --code CODE --pin PIN --state-dir DIR   Pair this board, and exit
  run       --state-dir DIR                                      Run the agent
  set-pins  --pin PIN --state-dir DIR                            Replace the pins, keeping the pairing

A pin is the base64 SHA-256 of the server's public key. --pin can repeat.`;

const text = z.string({ error: "is required" }).min(1);
const pin = z.array(
  z.string().regex(/^[A-Za-z0-9+/]{43}=$/, "must be a base64 SHA-256, 44 characters ending in ="),
  { error: "is required" },
);
const server = z.url({ protocol: /^https$/, error: "must be an https:// address" });

const OPTIONS_BY_COMMAND = new Map([
  ["pair", z.object({ server, code: text, pin, "state-dir": text })],
  ["run", z.object({ "state-dir": text })],
  ["set-pins", z.object({ pin, "state-dir": text })],
]);

/** Throws an error that says what to type instead. */
export function readArguments(args) {
  const { positionals, values } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      server: { type: "string" },
      code: { type: "string" },
      pin: { type: "string", multiple: true },
      "state-dir": { type: "string" },
      help: { type: "boolean" },
    },
  });
  const command = positionals.join(" ");
  if (values.help || !OPTIONS_BY_COMMAND.has(command)) throw new Error(USAGE);

  const { data, error } = OPTIONS_BY_COMMAND.get(command).safeParse(values);
  if (error) {
    const problems = error.issues.map(({ path, message }) => `--${path[0]} ${message}`);
    throw new Error([...problems, "", USAGE].join("\n"));
  }
  return {
    command,
    server: data.server,
    code: data.code,
    pins: data.pin,
    stateDir: data["state-dir"],
  };
}
