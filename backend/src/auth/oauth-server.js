import { APP_REDIRECT_URI, OAUTH_CLIENT_ID } from "@chalkbell/shared/oauth.js";
import OAuth2Server from "@node-oauth/oauth2-server";
import { canSignIn } from "../services/accounts/users.service.js";
import { digest } from "./secrets.js";
import { findAccountByRefreshToken, renewSignIn, startSignIn } from "./sign-ins.js";

const CLIENT = {
  id: OAUTH_CLIENT_ID,
  grants: ["authorization_code", "refresh_token"],
  redirectUris: [APP_REDIRECT_URI],
};

/** The library checks the protocol, and calls these to store and look up. Its "user" is ours to shape. */
const storageFor = (parts) => ({
  getClient: async (clientId) => clientId === CLIENT.id && CLIENT,

  validateRedirectUri: async (uri) => parts.settings.isAppRedirect(uri),

  async saveAuthorizationCode(code, _client, { user }) {
    await parts.database.authorizationCodes.insert({
      hash: digest(code.authorizationCode),
      institutionId: user.institutionId,
      userId: user.id,
      redirectUri: code.redirectUri,
      codeChallenge: code.codeChallenge,
      expiresAt: code.expiresAt.toISOString(),
    });
    return code;
  },

  async getAuthorizationCode(authorizationCode) {
    const code = await parts.database.authorizationCodes.findAndRemove(digest(authorizationCode));
    if (!code) return undefined;
    const user = await parts.database.forSchool(code.institutionId).users.findById(code.userId);
    if (!user || !canSignIn(user)) return undefined;
    const expiresAt = new Date(code.expiresAt);
    return { ...code, expiresAt, codeChallengeMethod: "S256", client: CLIENT, user: { user } };
  },

  // Looking the code up has used it.
  revokeAuthorizationCode: async () => true,

  async getRefreshToken(refreshToken) {
    const account = await findAccountByRefreshToken(parts, refreshToken);
    return account && { client: CLIENT, user: { ...account, usedRefreshToken: refreshToken } };
  },

  // renewSignIn retires old tokens, in the step that stores the new one.
  revokeToken: async () => true,

  async saveToken(_proposed, client, account) {
    const tokens = account.usedRefreshToken
      ? await renewSignIn(parts, account, account.usedRefreshToken)
      : await startSignIn(parts, account.user);
    if (!tokens) throw new OAuth2Server.InvalidGrantError("Invalid grant: the sign-in has ended");
    return { ...tokens, client, user: account };
  },
});

export function createOAuthServer(parts) {
  const server = new OAuth2Server({
    model: storageFor(parts),
    requirePKCE: true,
    allowEmptyState: true,
    requireClientAuthentication: { authorization_code: false, refresh_token: false },
  });

  return {
    /** Gives the address that takes the browser back to the app with a code for this user. */
    async authorize(request, user) {
      const response = new OAuth2Server.Response();
      await server.authorize(
        new OAuth2Server.Request({ method: "GET", headers: {}, query: request }),
        response,
        { authenticateHandler: { handle: () => ({ user }) } },
      );
      return response.get("location");
    },

    exchange: ({ headers, body }) =>
      server.token(
        new OAuth2Server.Request({ method: "POST", headers, query: {}, body }),
        new OAuth2Server.Response(),
      ),
  };
}
