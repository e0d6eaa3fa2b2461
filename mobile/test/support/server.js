/** This test file's fake API: `{ url, parts, setFault, requests }`. */
export const server = {};

beforeAll(async () => {
  const { startFakeApi } = await importInNode("@chalkbell/dev/fake-api/index.js");
  Object.assign(server, await startFakeApi());
});

beforeEach(() => {
  server.setFault();
  server.requests.length = 0;
});

afterAll(() => server.stop());

/** An empty school, with the backend tests' API clients and record builders. */
export async function newSchool(fields) {
  const { openTestSchool } = await importInNode("@chalkbell/dev/support/test-school.js");
  return openTestSchool(server, fields);
}

export const PASSWORD = "a password of my own";

export async function givePassword(school, user) {
  const { slowHash } = await importInNode("@chalkbell/backend/auth/secrets.js");
  await school.store.passwords.replace([
    { userId: user.id, hash: await slowHash(PASSWORD), temporaryUntil: null },
  ]);
}
