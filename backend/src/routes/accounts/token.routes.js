import OAuth2Server from "@node-oauth/oauth2-server";
import { Router } from "express";
import { revokeRequestSchema, tokenRequestSchema } from "../../auth/oauth-schemas.js";
import { createOAuthServer } from "../../auth/oauth-server.js";
import { endSignIn } from "../../auth/sign-ins.js";
import { ACCESS_TOKEN } from "../../auth/signed-tokens.js";
import { asRefusal } from "../../middleware/reply-to-error.js";
import { takes } from "../../middleware/takes.js";

/** OAuth clients look for an `error` key, whatever went wrong. */
export const replyAsOAuth = (log) => (error, _req, res, _next) => {
  if (error instanceof OAuth2Server.OAuthError && error.code < 500) {
    res.status(error.code).json({ error: error.name, error_description: error.message });
    return;
  }
  const { status, message } = asRefusal(error.inner ?? error, log);
  const name = status < 500 ? "invalid_request" : "server_error";
  res.status(status).json({ error: name, error_description: message });
};

export function tokenRoutes(parts) {
  const router = Router();
  const oauth = createOAuthServer(parts);

  router.post("/token", takes({ body: tokenRequestSchema }), async (req, res) => {
    const tokens = await oauth.exchange({ headers: req.headers, body: req.input.body });
    res.json({
      token_type: "Bearer",
      access_token: tokens.accessToken,
      expires_in: ACCESS_TOKEN.seconds,
      refresh_token: tokens.refreshToken,
    });
  });

  router.post("/revoke", takes({ body: revokeRequestSchema }), async (req, res) => {
    await endSignIn(parts, req.input.body.token);
    res.json({});
  });

  return router;
}
