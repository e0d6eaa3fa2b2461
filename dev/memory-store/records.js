import { recordStore, sortOrder } from "@chalkbell/backend/db/record-store.js";
import { compareNames, searchWords } from "@chalkbell/shared/text.js";
import { mapValues, pick } from "es-toolkit";

const compareValues = (a, b) => (typeof a === "number" ? a - b : compareNames(a, b));

function compareKeys(a, b) {
  for (const [index, value] of a.entries()) {
    const order = compareValues(value, b[index]);
    if (order !== 0) return order;
  }
  return 0;
}

/**
 * The in-memory twin of the backend's recordQueries. A filter here is `(value) => (row) => boolean`,
 * and a computed field is a function of the row.
 */
export function memoryRecords(tables, kind, { references, filters = {}, computed = {} } = {}) {
  const table = tables.open(kind.table, { references });
  const order = sortOrder(kind);
  const fields = ["id", ...kind.fields, ...Object.keys(kind.links ?? {}), "version"];

  const sortKey = (row) => order.map((field) => row[field]);
  const put = (record) =>
    table.put({ ...table.find(record.id), ...record, ...kind.derive?.(record) });
  const toRecord = (row) => ({
    ...pick(row, fields),
    ...mapValues(computed, (compute) => compute(row)),
  });

  function condition([name, value]) {
    if (filters[name]) return filters[name](value);
    if (name === "search") {
      const words = searchWords(value);
      return (row) => words.every((word) => row.searchText.includes(word));
    }
    const wanted = new Set([value].flat());
    return (row) => [row[name]].flat().some((held) => wanted.has(held));
  }

  function matching(filter) {
    const conditions = Object.entries(filter)
      .filter(([, value]) => value !== undefined)
      .map(condition);
    return (row) => conditions.every((holds) => holds(row));
  }

  const rowsMatching = (filter) => [...tables.peek(kind.table).values()].filter(matching(filter));

  return recordStore(kind, {
    async select(filter, { after, limit } = {}) {
      const rows = rowsMatching(filter)
        .filter((row) => !after || compareKeys(sortKey(row), after) > 0)
        .sort((a, b) => compareKeys(sortKey(a), sortKey(b)));
      return structuredClone(rows.slice(0, limit).map(toRecord));
    },
    count: async (filter) => rowsMatching(filter).length,
    insert: async (records) => records.forEach(put),
    async replace(records) {
      const fresh = records.filter(
        (record) => table.find(record.id)?.version === record.version - 1,
      );
      fresh.forEach(put);
      return fresh.map((record) => record.id);
    },
    patch: async (filter, values) => table.patchWhere(matching(filter), values),
    patchEach: async (rows) => rows.forEach((row) => table.put({ ...table.find(row.id), ...row })),
    remove: async (filter) => table.removeWhere(matching(filter)),
    removeUnlessReferenced: async (id) => table.removeUnlessReferenced((row) => row.id === id),
  });
}
