import { existsSync } from "node:fs";
import { APP_REDIRECT_URI } from "@chalkbell/shared/oauth.js";
import { z } from "zod";

/** A problem with how the program was started. Its message says what to change. */
export class StartupError extends Error {}

const databaseUrl = z.url({ protocol: /^postgres(ql)?$/, error: "must be a postgres:// address" });

const existingFile = z.string().refine(existsSync, "must name a file that exists");

const WEAK_SECRET = "must be 32 or more random characters. Make one with: openssl rand -hex 32";
const looksRandom = (secret) => secret.length >= 32 && new Set(secret).size >= 8;

// A count, "true" for one, or what Express takes as a list of addresses and subnets.
const PROXIES = /^([1-9]|true|((loopback|linklocal|uniquelocal|[\da-f]*[.:][\da-f.:/]+)(, ?)?)+)$/;
const trustedProxies = (text) => (text === "true" ? 1 : Number(text) || text);

const serverEnvironment = z
  .object({
    DATABASE_URL: databaseUrl,
    PORT: z.coerce.number().int().min(0).max(65535).default(8443),
    PUBLIC_URL: z.url({ protocol: /^https$/, error: "must be the server's https:// address" }),
    TOKEN_SECRET: z.string(WEAK_SECRET).refine(looksRandom, WEAK_SECRET),
    TLS_CERT_FILE: existingFile.optional(),
    TLS_KEY_FILE: existingFile.optional(),
    TRUST_PROXY: z
      .string()
      .regex(PROXIES, "must be the number of proxies in front, or their addresses")
      .optional(),
  })
  .refine(
    (env) =>
      env.TLS_CERT_FILE || env.TLS_KEY_FILE
        ? env.TLS_CERT_FILE && env.TLS_KEY_FILE
        : env.TRUST_PROXY,
    {
      error: "Set TLS_CERT_FILE and TLS_KEY_FILE, or TRUST_PROXY behind a proxy that ends TLS.",
    },
  );

function parse(schema, environment) {
  const { data, error } = schema.safeParse(environment);
  if (!error) return data;
  const lines = error.issues.map(({ path, message }) => [...path, message].join(" "));
  throw new StartupError(lines.join("\n"));
}

export const readDatabaseUrl = (environment) =>
  parse(z.object({ DATABASE_URL: databaseUrl }), environment).DATABASE_URL;

export function readSettings(environment) {
  const env = parse(serverEnvironment, environment);
  return {
    databaseUrl: env.DATABASE_URL,
    port: env.PORT,
    publicUrl: env.PUBLIC_URL,
    tokenSecret: env.TOKEN_SECRET,
    tls: env.TLS_CERT_FILE && { certFile: env.TLS_CERT_FILE, keyFile: env.TLS_KEY_FILE },
    trustProxy: trustedProxies(env.TRUST_PROXY) ?? false,
    isAppRedirect: (uri) => uri === APP_REDIRECT_URI,
  };
}
