const versionOf = (record) => record.version ?? 0;

/**
 * An editor that stays open while its record is sent holds a version that only this phone has
 * moved on from. That is no conflict, so each record's run of own versions is remembered.
 */
export function trackOwnVersions() {
  const runs = new Map();

  return {
    note(sent, saved) {
      const run = runs.get(sent.id);
      runs.set(sent.id, {
        from: run?.to === versionOf(sent) ? run.from : versionOf(sent),
        // The reply to a repeat may hold later changes from elsewhere, which are not ours to replace.
        to: Math.min(saved.version, versionOf(sent) + 1),
      });
    },

    forget: (id) => runs.delete(id),

    caughtUp(record) {
      const run = runs.get(record.id);
      const isBehind = run && run.from <= versionOf(record) && versionOf(record) < run.to;
      return isBehind ? { ...record, version: run.to } : record;
    },
  };
}
