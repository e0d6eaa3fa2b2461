import { sortBy } from "es-toolkit";
import { createStore } from "zustand";
import { rowsUnder, storedJson } from "./stored-json.js";

const inOrder = (items) => sortBy(items, ["sequence"]);

/**
 * Items that each have a storage row under `prefix`, and a `sequence`. `items` is a store that holds
 * them as an array, in that order. `write` changes the disk and `show` the store. Either removes
 * the id when it is given no item.
 */
export async function openStoredQueue(storage, prefix, idOf) {
  const rows = await rowsUnder(storage, prefix);
  const items = createStore(() => inOrder(rows.map(([, text]) => JSON.parse(text))));

  return {
    items,
    find: (id) => items.getState().find((item) => idOf(item) === id),
    lastPlace: () => (items.getState().at(-1)?.sequence ?? 0) + 1,

    write(id, item) {
      const row = storedJson(storage, prefix + id);
      return item ? row.write(item) : row.remove();
    },

    show(id, item) {
      const others = items.getState().filter((other) => idOf(other) !== id);
      items.setState(item ? inOrder([...others, item]) : others, true);
    },
  };
}
