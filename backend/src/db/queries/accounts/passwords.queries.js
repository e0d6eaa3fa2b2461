export const passwordQueries = ({ from, insertRows }) => ({
  findForUser: async (userId) => from("passwords").where({ userId }).first(),

  /** `{ userId, temporaryUntil }` for each user who has yet to choose a password. */
  allTemporary: async () =>
    from("passwords").whereNotNull("temporaryUntil").select("userId", "temporaryUntil"),

  /** Takes `{ userId, hash, temporaryUntil }` for each user. */
  async replace(passwords) {
    const userIds = passwords.map((password) => password.userId);
    await from("passwords").whereIn("userId", userIds).delete();
    await insertRows("passwords", passwords);
  },
});
