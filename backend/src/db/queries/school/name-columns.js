import { foldForSearch, nameKey } from "@chalkbell/shared/text.js";

export const nameColumns = ({ name }) => ({
  nameKey: nameKey(name),
  searchText: foldForSearch(name),
});
