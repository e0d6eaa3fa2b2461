import { pick } from "es-toolkit";
import { toFields } from "../../connection.js";
import { USER } from "./users.queries.js";

export const signInQueries = (db) => ({
  /** The sign-in's `{ user, institution }` as they are now. Every API request asks this. */
  async findAccount(signInId) {
    const [row] = await db.raw(
      `SELECT to_json(users) AS user, to_json(institutions) AS institution
       FROM sign_ins
       JOIN users ON (users.institution_id, users.id) = (sign_ins.institution_id, sign_ins.user_id)
       JOIN institutions ON institutions.id = sign_ins.institution_id
       WHERE sign_ins.id = ?`,
      [signInId],
    );
    if (!row) return undefined;
    const user = pick(toFields(row.user), ["id", ...USER.fields, "version"]);
    return { user, institution: toFields(row.institution) };
  },

  findRefreshToken: async (hash) => db("refreshTokens").where({ hash }).first(),

  start: (signIn, token) =>
    db.transaction(async (transaction) => {
      await transaction("signIns").insert(signIn);
      await transaction("refreshTokens").insert(token);
    }),

  /**
   * Adds a token, and keeps of the others only its parent and the parent's other children.
   * Gives false if the sign-in has ended meanwhile.
   */
  addSuccessor: (token) =>
    db.transaction(async (transaction) => {
      const { signInId, parentHash } = token;
      const signIn = await transaction("signIns").where({ id: signInId }).forUpdate().first();
      if (!signIn) return false;

      await transaction("refreshTokens")
        .where({ signInId })
        .whereRaw("hash <> ? AND parent_hash IS DISTINCT FROM ?", [parentHash, parentHash])
        .delete();
      await transaction("refreshTokens").insert(token);
      return true;
    }),

  async end(id) {
    await db("signIns").where({ id }).delete();
  },

  async removeExpired(now) {
    await db("refreshTokens").where("expiresAt", "<=", now).delete();
    await db("signIns")
      .whereNotExists(db("refreshTokens").where("signInId", db.ref("signIns.id")))
      .delete();
  },
});

export const userSignInQueries = ({ from }) => ({
  async endAllFor(userId, { except = null } = {}) {
    await from("signIns").where({ userId }).whereNot({ id: except }).delete();
    await from("authorizationCodes").where({ userId }).delete();
  },
});
