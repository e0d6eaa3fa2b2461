import { USER } from "@chalkbell/backend/db/queries/accounts/users.queries.js";
import { sortBy } from "es-toolkit";
import { rateCountTable } from "./rate-counts.js";
import { memoryRecords } from "./records.js";
import { refersTo } from "./tables.js";

const ofUser = [refersTo("users", "userId", "cascade")];
const byHash = (row) => row.hash;

const codesIn = (tables) =>
  tables.open("authorizationCodes", { keyOf: byHash, references: ofUser });
const signInsIn = (tables) => tables.open("signIns", { references: ofUser });
const tokensIn = (tables) =>
  tables.open("refreshTokens", {
    keyOf: byHash,
    references: [refersTo("signIns", "signInId", "cascade")],
  });

export function accountTables(tables) {
  const { institutionId } = tables;
  const institutions = tables.open("institutions");
  const passwords = tables.open("passwords", { keyOf: (row) => row.userId, references: ofUser });
  const [codes, signIns] = [codesIn(tables), signInsIn(tables), tokensIn(tables)];

  function getInstitution() {
    const { institutionId: _same, ...institution } = institutions.find(institutionId);
    return institution;
  }

  function putInstitution(institution) {
    institutions.put(institution);
    return getInstitution();
  }

  return {
    institution: {
      get: async () => getInstitution(),
      insert: async (fields) => putInstitution({ ...fields, id: institutionId, version: 1 }),
      async update(changes) {
        const current = getInstitution();
        return putInstitution({ ...current, ...changes, version: current.version + 1 });
      },
    },
    users: memoryRecords(tables, USER),
    passwords: {
      findForUser: async (userId) => passwords.find(userId),
      allTemporary: async () =>
        passwords
          .where((password) => password.temporaryUntil)
          .map(({ userId, temporaryUntil }) => ({ userId, temporaryUntil })),
      replace: async (rows) => rows.forEach(passwords.put),
    },
    signIns: {
      async endAllFor(userId, { except } = {}) {
        signIns.removeWhere((signIn) => signIn.userId === userId && signIn.id !== except);
        codes.removeWhere((code) => code.userId === userId);
      },
    },
  };
}

export function accountServerTables({ peekEverywhere, tablesOf }) {
  const findAnywhere = (table, field, value) =>
    structuredClone(peekEverywhere(table).find((row) => row[field] === value));
  const institutionOf = (id) => accountTables(tablesOf(id)).institution.get();
  const everySchool = () => peekEverywhere("institutions").map(({ id }) => tablesOf(id));
  const expiredAt = (now) => (row) => new Date(row.expiresAt) <= now;

  return {
    rateCounts: rateCountTable(),

    institutions: {
      all: () =>
        Promise.all(
          sortBy(peekEverywhere("institutions"), ["code"]).map(({ id }) => institutionOf(id)),
        ),
      async findByCode(code) {
        const found = findAnywhere("institutions", "code", code);
        return found && institutionOf(found.id);
      },
    },

    authorizationCodes: {
      insert: async (code) => codesIn(tablesOf(code.institutionId)).put(code),
      async findAndRemove(hash) {
        const code = findAnywhere("authorizationCodes", "hash", hash);
        if (code) codesIn(tablesOf(code.institutionId)).removeWhere((row) => row.hash === hash);
        return code;
      },
      async removeExpired(now) {
        for (const tables of everySchool()) codesIn(tables).removeWhere(expiredAt(now));
      },
    },

    signIns: {
      async findAccount(signInId) {
        const signIn = findAnywhere("signIns", "id", signInId);
        if (!signIn) return undefined;
        const { users, institution } = accountTables(tablesOf(signIn.institutionId));
        return { user: await users.getById(signIn.userId), institution: await institution.get() };
      },
      findRefreshToken: async (hash) => findAnywhere("refreshTokens", "hash", hash),
      async start(signIn, token) {
        const tables = tablesOf(signIn.institutionId);
        signInsIn(tables).put(signIn);
        tokensIn(tables).put(token);
      },
      async addSuccessor(token) {
        const { institutionId, signInId, parentHash } = token;
        if (!findAnywhere("signIns", "id", signInId)) return false;
        const tokens = tokensIn(tablesOf(institutionId));
        tokens.removeWhere(
          (row) =>
            row.signInId === signInId && row.hash !== parentHash && row.parentHash !== parentHash,
        );
        tokens.put(token);
        return true;
      },
      async end(id) {
        for (const tables of everySchool()) signInsIn(tables).removeWhere((row) => row.id === id);
      },
      async removeExpired(now) {
        for (const tables of everySchool()) {
          tokensIn(tables).removeWhere(expiredAt(now));
          const inUse = new Set(
            tokensIn(tables)
              .where()
              .map((token) => token.signInId),
          );
          signInsIn(tables).removeWhere((signIn) => !inUse.has(signIn.id));
        }
      },
    },
  };
}
