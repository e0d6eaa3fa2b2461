export const USER_ROLES = ["admin", "manager", "teacher"];

const EVERYONE = USER_ROLES;
const LEADERS = ["admin", "manager"];
const ADMINS = ["admin"];

/**
 * The roles that may attempt each kind of request. Where a teacher is further limited to their
 * own classes, sessions or room, the service checks that, and "school.oversee" lifts the limit.
 */
const ROLES_BY_PERMISSION = {
  "account.use": EVERYONE,
  "school.read": EVERYONE,
  "school.oversee": LEADERS,
  "school.write": ADMINS,
  "sessions.read": EVERYONE,
  "sessions.write": LEADERS,
  "seating.read": EVERYONE,
  "seating.write": LEADERS,
  "register.take": EVERYONE,
  "keys.read": EVERYONE,
  "keys.write": EVERYONE,
  "results.read": EVERYONE,
  "results.write": EVERYONE,
  "reports.read": EVERYONE,
  "devices.read": EVERYONE,
  "devices.command": EVERYONE,
  "devices.shutdown": LEADERS,
  "devices.write": ADMINS,
  "rules.manage": ADMINS,
  "plans.read": EVERYONE,
  "plans.write": EVERYONE,
};

export const may = (user, permission) => ROLES_BY_PERMISSION[permission].includes(user.role);

export const overseesSchool = (user) => may(user, "school.oversee");
