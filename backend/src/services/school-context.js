const REHEARSAL_OVER = new Error("The rehearsal is rolled back");

/**
 * What every service takes first, as `school`: the institution, who is acting, the store bound to
 * that institution, and the server's clock, seeds and worker pools.
 */
export function enterSchool({ database, now, newSeed, workers }, { institution, user, signInId }) {
  function on(store) {
    const transaction = (work) => store.transaction((inner) => work(on(inner)));

    /** Runs `work` in a transaction that holds the school's lock of this name. */
    const withLock = (name, work, options) =>
      transaction(async (school) => {
        await school.store.lock(name, options);
        return work(school);
      });

    // Overlapping inserts deadlock on the exclusion constraint, and a removal must not race a
    // booking, so a school changes its records and calendar one write at a time.
    const exclusively = (work) => withLock("records", work);

    /** Results and plans are saved side by side, while the records that they name keep still. */
    const alongside = (work) => withLock("records", work, { shared: true });

    /** Gives what `work` would give or throw, and changes nothing. */
    async function rehearse(work) {
      let outcome;
      try {
        await exclusively(async (school) => {
          outcome = await work(school);
          throw REHEARSAL_OVER;
        });
      } catch (error) {
        if (error !== REHEARSAL_OVER) throw error;
      }
      return outcome;
    }

    return {
      institution,
      user,
      signInId,
      store,
      now,
      newSeed,
      workers,
      transaction,
      withLock,
      exclusively,
      alongside,
      rehearse,
    };
  }

  return on(database.forSchool(institution.id));
}
