const UNREACHABLE = ["ECONNREFUSED", "ENOTFOUND", "EAI_AGAIN", "ETIMEDOUT", "EHOSTUNREACH"];
const LOGIN_REFUSED = ["28000", "28P01"];
const NO_SUCH_DATABASE = "3D000";
const NO_PRIVILEGE = "42501";

/** Two lines, what happened and what to do, or undefined if the error is of another kind. */
export function connectionAdvice(error, databaseUrl) {
  const { host, username, pathname } = new URL(databaseUrl);
  const { code, message } = error.cause ?? error;

  if (UNREACHABLE.includes(code) || /timeout/.test(message)) {
    return `Cannot reach PostgreSQL at ${host}.\nStart it, or set DATABASE_URL to where it runs.`;
  }
  if (LOGIN_REFUSED.includes(code) || /SASL/.test(message)) {
    return `PostgreSQL at ${host} refused the login "${username}".\nSet DATABASE_URL to postgres://USER:PASSWORD@${host}${pathname} with a login that it accepts.`;
  }
  if (code === NO_SUCH_DATABASE) {
    return `PostgreSQL at ${host} has no database "${pathname.slice(1)}".\nCreate it with createdb, or set DATABASE_URL to one that exists.`;
  }
  if (code === NO_PRIVILEGE) {
    return `PostgreSQL at ${host} told "${username}": ${message}.\nSet DATABASE_URL to a login that may create databases and owns this one.`;
  }
  return undefined;
}
