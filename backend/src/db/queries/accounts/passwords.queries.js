export const passwordQueries = ({ from, insertRows }) => ({
  findForUser: async (userId) => from("passwords").where({ userId }).first(),

  /** Takes `{ userId, hash, temporaryUntil }` for each user. */
  async replace(passwords) {
    const userIds = passwords.map((password) => password.userId);
    await from("passwords").whereIn("userId", userIds).delete();
    await insertRows("passwords", passwords);
  },
});
