import { foldForSearch } from "@chalkbell/shared/text.js";
import { recordQueries } from "../../record-driver.js";

export const USER = {
  table: "users",
  fields: [
    "institutionId",
    "externalSubject",
    "username",
    "displayName",
    "role",
    "active",
    "archived",
  ],
  sortBy: ["displayName"],
  defaults: { active: true, archived: false },
  derive: (user) => ({ searchText: foldForSearch(`${user.displayName} ${user.username}`) }),
};

export const userQueries = (scope) => recordQueries(scope, USER);
