import { authorizationCodeQueries } from "./authorization-codes.queries.js";
import { institutionQueries, ownInstitutionQueries } from "./institutions.queries.js";
import { passwordQueries } from "./passwords.queries.js";
import { rateCountQueries } from "./rate-counts.queries.js";
import { signInQueries, userSignInQueries } from "./sign-ins.queries.js";
import { userQueries } from "./users.queries.js";
import { wholeInstitutionQueries } from "./whole-institution.queries.js";

export const accountQueries = (scope) => ({
  institution: ownInstitutionQueries(scope),
  users: userQueries(scope),
  passwords: passwordQueries(scope),
  signIns: userSignInQueries(scope),
});

export const accountServerQueries = (db) => ({
  institutions: { ...institutionQueries(db), ...wholeInstitutionQueries(db) },
  authorizationCodes: authorizationCodeQueries(db),
  signIns: signInQueries(db),
  rateCounts: rateCountQueries(db),
});
