export const institutionQueries = (db) => ({
  all: async () => db("institutions").orderBy("code"),
  findByCode: async (code) => db("institutions").where({ code }).first(),
});

export function ownInstitutionQueries({ db, institutionId }) {
  const own = () => db("institutions").where({ id: institutionId });

  return {
    get: async () => own().first(),

    async insert(fields) {
      const row = { ...fields, id: institutionId, version: 1 };
      const [institution] = await db("institutions").insert(row, "*");
      return institution;
    },

    async update(changes) {
      const [institution] = await own().update({ ...changes, version: db.raw("version + 1") }, "*");
      return institution;
    },
  };
}
