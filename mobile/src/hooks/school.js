import { useList } from "./server-data.js";

// The school's short lists, whole, for pickers and for naming ids.

export const useRoomList = () => useList("/rooms");
export const useClassList = () => useList("/classes");
export const useSubjectList = () => useList("/subjects");
export const useOutcomeList = () => useList("/outcomes");
export const useStaffList = () => useList("/users");

const labelOf = (record) => record.name ?? record.displayName ?? record.code;

/** Choices for a ChoiceEntry or ChoicePanel. */
export const asChoices = (records = []) =>
  records.map((record) => ({ value: record.id, label: labelOf(record) }));

/** A function from an id in the list at `path` to its name. It knows archived records too. */
export function useNames(path) {
  const live = useList(path);
  const archived = useList(path, { archived: true });
  const records = [...(live.data ?? []), ...(archived.data ?? [])];
  const names = new Map(records.map((record) => [record.id, labelOf(record)]));
  return (id) => names.get(id) ?? "…";
}
