/** SQL for a column of the row of `table` whose id the `owner` table holds in `key`. */
export const columnOf = (table, column, { owner, key }) =>
  `(SELECT ${column} FROM ${table} WHERE (institution_id, id) = (${owner}.institution_id, ${owner}.${key}))`;
