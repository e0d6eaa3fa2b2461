import { Refusal } from "@chalkbell/shared/errors/index.js";
import { isLicenceActive } from "@chalkbell/shared/licence.js";
import { may } from "@chalkbell/shared/roles.js";

/** Lets the request on if the licence is active and the user's role has the permission. */
export function allow(permission) {
  function check({ school }, _res, next) {
    if (!isLicenceActive(school.institution, school.now())) throw new Refusal("licence_inactive");
    if (!may(school.user, permission)) throw new Refusal("not_permitted");
    next();
  }
  return Object.assign(check, { permission });
}
