import { accessTokenFor, startSignIn } from "@chalkbell/backend/auth/sign-ins.js";
import supertest from "supertest";

/** The body of a reply that set-up code expects to succeed. */
export async function okBody(request) {
  const response = await request;
  if (!response.ok)
    throw new Error(`${request.method} ${request.url}: ${response.status} ${response.text}`);
  return response.body;
}

/**
 * Calls the API as this user. Each method gives a supertest request, with a token that is
 * fresh by the backend's clock, so tests may move that clock freely.
 */
export async function apiClientAs({ url, parts }, user) {
  const { signInId } = await startSignIn(parts, user);
  const token = () => accessTokenFor(parts, { user, signInId });
  const call = (method, path) =>
    supertest(url)[method](`/api${path}`).auth(token(), { type: "bearer" });

  return {
    ...user,
    token,
    get: (path, query = {}) => call("get", path).query(query),
    post: (path, body) => call("post", path).send(body),
    put: (path, body) => call("put", path).send(body),
    delete: (path) => call("delete", path),
  };
}
