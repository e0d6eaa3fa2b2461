import { Refusal, wordError } from "@chalkbell/shared/errors/index.js";
import { wordedIn } from "@chalkbell/shared/schemas/problems.js";
import { Router } from "express";
import { checkLogin, getTicketHolder, issueTicket, lookUpLogin } from "../../auth/credentials.js";
import {
  authorizeRequestSchema,
  newPasswordFormSchema,
  pageLanguage,
  signInFormSchema,
} from "../../auth/oauth-schemas.js";
import { createOAuthServer } from "../../auth/oauth-server.js";
import { deadEndPage, newPasswordPage, signInPage } from "../../auth/sign-in-pages.js";
import { asRefusal } from "../../middleware/reply-to-error.js";
import { byAddress, throttle } from "../../middleware/throttle.js";
import { enterByCode } from "../../services/accounts/institutions.service.js";
import { choosePassword } from "../../services/accounts/passwords.service.js";
import { enterSchool } from "../../services/school-context.js";

// The stored hash is part of the key, so an administrator's reset also lifts the limit.
const byLogin = ({ school, login }) =>
  [school.institution.id, login.username, login.password?.hash].join();

/** The sign-in page: one form for the password, and a second that replaces a temporary one. */
export function authorizeRoutes(parts) {
  const oauth = createOAuthServer(parts);

  // A whole school shares one address, so that ceiling is loose.
  const limitGuesses = [
    throttle(parts, {
      name: "sign-in-address",
      limit: 1000,
      minutes: 15,
      key: byAddress,
      failuresOnly: true,
    }),
    throttle(parts, { name: "sign-in", limit: 10, minutes: 15, key: byLogin, failuresOnly: true }),
  ];

  async function readRequest(req, _res, next) {
    const { data: request } = authorizeRequestSchema.safeParse({ ...req.query, ...req.body });
    if (!request || !parts.settings.isAppRedirect(request.redirect_uri)) {
      throw new Refusal("bad_sign_in_link");
    }
    req.school = await enterByCode(parts, request.institution);
    req.input = { request, form: signInFormSchema.parse(req.body ?? {}) };
    next();
  }

  function showForm({ school, input }, res, problem) {
    const { institution } = school;
    res.send(
      signInPage({ request: input.request, username: input.form.username, institution, problem }),
    );
  }

  async function takeNewPassword({ school, input, body }, res, next) {
    const { request, form } = input;
    if (!form.ticket) return next();

    const user = await getTicketHolder(parts, school, form.ticket);
    const askAgain = (problem) =>
      res.status(400).send(newPasswordPage({ request, ticket: form.ticket, problem }));
    const { data, error } = newPasswordFormSchema.safeParse(body, wordedIn(request.ui_locales));
    if (error) return askAgain(error.issues[0].message);

    try {
      await choosePassword(
        enterSchool(parts, { institution: school.institution, user }),
        data.newPassword,
      );
    } catch (error) {
      if (error.code !== "password_unchanged") throw error;
      return askAgain(wordError(error, request.ui_locales));
    }
    return res.redirect(await oauth.authorize(request, user));
  }

  async function findLogin(req, _res, next) {
    req.login = await lookUpLogin(req.school, req.input.form.username);
    next();
  }

  async function takePassword({ school, login, input: { request, form } }, res) {
    await checkLogin(school, login, form.password);
    if (login.password.temporaryUntil) {
      res.send(newPasswordPage({ request, ticket: issueTicket(parts, login) }));
    } else {
      res.redirect(await oauth.authorize(request, login.user));
    }
  }

  function showProblem(error, req, res, _next) {
    const refusal = asRefusal(error, parts.log);
    const language = pageLanguage.parse(req.body?.ui_locales ?? req.query.ui_locales);
    const problem = wordError(refusal, language);
    res.status(refusal.status);
    if (req.input) showForm(req, res, problem);
    else res.send(deadEndPage({ language, problem }));
  }

  return Router()
    .get("/authorize", readRequest, (req, res) => showForm(req, res), showProblem)
    .post(
      "/authorize",
      readRequest,
      takeNewPassword,
      findLogin,
      limitGuesses,
      takePassword,
      showProblem,
    );
}
