/**
 * Stands for a foreign key to `table`. `keysOf` is a field that holds one id or a list of them,
 * or a function of the row. `onDelete` is "restrict", "cascade", or "unlink" for a list of ids.
 */
export function refersTo(table, keysOf, onDelete = "restrict") {
  const read = typeof keysOf === "function" ? keysOf : (row) => row[keysOf];
  return { table, field: keysOf, onDelete, keys: (row) => [read(row)].flat() };
}

/**
 * One school's tables, kept in `data`. Rows are never changed in place, and are copied on the way
 * in and out. Each write adds its reverse to `undoLog`, if there is one.
 */
export function schoolTables(data, institutionId, undoLog) {
  const foreignKeys = new Map();

  function rowsOf(name) {
    if (!data.has(name)) data.set(name, new Map());
    return data.get(name);
  }

  function write(name, key, row) {
    const rows = rowsOf(name);
    const set = (value) => (value ? rows.set(key, value) : rows.delete(key));
    const previous = rows.get(key);
    undoLog?.push(() => set(previous));
    set(row);
  }

  function* referrers(name, keys) {
    for (const [table, references] of foreignKeys) {
      for (const reference of references.filter((candidate) => candidate.table === name)) {
        for (const [key, row] of rowsOf(table)) {
          if (reference.keys(row).some((target) => keys.has(target))) {
            yield { ...reference, table, key, targets: keys };
          }
        }
      }
    }
  }

  /** The keys that go with these, by table, and the references to them from rows that stay. */
  function followCascades(name, keys) {
    const doomed = new Map();
    const references = [];
    const queue = [[name, new Set(keys)]];
    for (const [table, batch] of queue) {
      doomed.set(table, new Set([...(doomed.get(table) ?? []), ...batch]));
      const next = new Map();
      for (const found of referrers(table, batch)) {
        if (found.onDelete !== "cascade") references.push(found);
        else next.set(found.table, (next.get(found.table) ?? new Set()).add(found.key));
      }
      queue.push(...next);
    }
    return { doomed, staying: references.filter(({ table, key }) => !doomed.get(table)?.has(key)) };
  }

  function removeUnlessReferenced(name, keys) {
    if (keys.length === 0) return true;
    const { doomed, staying } = followCascades(name, keys);
    if (staying.some(({ onDelete }) => onDelete === "restrict")) return false;

    for (const { table, key, field, targets } of staying) {
      const row = rowsOf(table).get(key);
      write(table, key, { ...row, [field]: row[field].filter((id) => !targets.has(id)) });
    }
    for (const [table, batch] of doomed) batch.forEach((key) => write(table, key, undefined));
    return true;
  }

  return {
    institutionId,

    /** Another table's rows by key, to read and never to change. */
    peek: rowsOf,

    open(name, { keyOf = (row) => row.id, references = [] } = {}) {
      foreignKeys.set(name, references);
      const matching = (test = () => true) => [...rowsOf(name).values()].filter(test);
      const put = (row) => write(name, keyOf(row), structuredClone({ ...row, institutionId }));

      return {
        put,
        find: (key) => structuredClone(rowsOf(name).get(key)),
        where: (test) => structuredClone(matching(test)),

        patchWhere(test, values) {
          const rows = matching(test);
          rows.forEach((row) => put({ ...row, ...values }));
          return rows.length;
        },

        removeUnlessReferenced: (test) => removeUnlessReferenced(name, matching(test).map(keyOf)),

        removeWhere(test) {
          const keys = matching(test).map(keyOf);
          if (!removeUnlessReferenced(name, keys)) throw new Error(`A row still refers to ${name}`);
          return keys.length;
        },
      };
    },
  };
}
