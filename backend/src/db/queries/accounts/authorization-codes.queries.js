export const authorizationCodeQueries = (db) => ({
  async insert(code) {
    await db("authorizationCodes").insert(code);
  },

  /** Gives the code at most once, however many ask for it at the same moment. */
  async findAndRemove(hash) {
    const [code] = await db("authorizationCodes").where({ hash }).delete("*");
    return code;
  },

  async removeExpired(now) {
    await db("authorizationCodes").where("expiresAt", "<=", now).delete();
  },
});
