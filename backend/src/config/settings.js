import { APP_REDIRECT_URI } from "@chalkbell/shared/oauth.js";
import { z } from "zod";

/** A problem with how the program was started. Its message says what to change. */
export class StartupError extends Error {}

const databaseUrl = z.url({ protocol: /^postgres(ql)?$/, error: "must be a postgres:// address" });

const serverEnvironment = z
  .object({
    DATABASE_URL: databaseUrl,
    PORT: z.coerce.number().int().min(0).max(65535).default(8443),
    PUBLIC_URL: z.url({ protocol: /^https$/, error: "must be the server's https:// address" }),
    TOKEN_SECRET: z.string({ error: "must be 32 or more random characters" }).min(32),
    TLS_CERT_FILE: z.string().optional(),
    TLS_KEY_FILE: z.string().optional(),
    TRUST_PROXY: z.string().optional(),
  })
  .refine((env) => (env.TLS_CERT_FILE && env.TLS_KEY_FILE) || env.TRUST_PROXY, {
    error: "Set TLS_CERT_FILE and TLS_KEY_FILE, or TRUST_PROXY behind a proxy that ends TLS.",
  });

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
    trustProxy: Number(env.TRUST_PROXY) || env.TRUST_PROXY || false,
    isAppRedirect: (uri) => uri === APP_REDIRECT_URI,
  };
}
