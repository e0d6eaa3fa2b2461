import { Refusal } from "@chalkbell/shared/errors/index.js";
import { findAccountByAccessToken } from "../auth/sign-ins.js";
import { enterSchool } from "../services/school-context.js";

export const bearerToken = (req) => req.get("authorization")?.match(/^Bearer (\S+)$/i)?.[1];

/** Sets `req.school`. The user is read afresh, so a changed role applies to their next request. */
export const identify = (parts) => async (req, _res, next) => {
  const account = await findAccountByAccessToken(parts, bearerToken(req));
  if (!account) throw new Refusal("not_signed_in");
  req.school = enterSchool(parts, account);
  next();
};
