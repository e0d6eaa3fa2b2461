import { MAX_PAGE_SIZE } from "@chalkbell/shared/schemas/fields.js";
import { renewTokens, revokeTokens } from "./oauth-requests.js";
import { RequestFailure } from "./server-link.js";

const REFRESH_REFUSED = [400, 401];

export const withBearer = (request, { accessToken }) => ({
  ...request,
  url: `/api${request.url}`,
  headers: { Authorization: `Bearer ${accessToken}` },
});

/**
 * The API as one signed-in user. `onTokens` must store renewed tokens, and `onRefused` hears that
 * the server has ended the sign-in. A refresh that gets no answer only means offline.
 */
export function createApiClient(server, firstTokens, { onTokens, onRefused, onForbidden }) {
  let tokens = firstTokens;
  let renewal;

  async function renew() {
    try {
      const renewed = await renewTokens(server, tokens);
      await onTokens(renewed);
      tokens = renewed;
    } catch (failure) {
      if (!REFRESH_REFUSED.includes(failure.status)) throw failure;
      onRefused();
      throw new RequestFailure(401, { code: "not_signed_in" });
    } finally {
      renewal = undefined;
    }
  }

  async function send(request) {
    const used = tokens;
    try {
      return await server.send(withBearer(request, used));
    } catch (failure) {
      if (failure.status === 403 && request.url !== "/me") onForbidden();
      if (failure.status !== 401) throw failure;
    }
    // One refresh serves every request that failed with the same token.
    if (tokens === used) await (renewal ??= renew());
    return server.send(withBearer(request, tokens));
  }

  const get = (url, params) => send({ url, params });
  const post = (url, data = {}) => send({ method: "POST", url, data });
  const put = (url, data) => send({ method: "PUT", url, data });

  return {
    get,
    post,
    put,
    delete: (url) => send({ method: "DELETE", url }),

    /** Creates the record in the collection at `url`, or updates it if it has a version. */
    save: (url, record) =>
      record.version ? put(`${url}/${record.id}`, record) : post(url, record),

    async getAll(url, params) {
      const items = [];
      let cursor;
      do {
        const page = await get(url, { ...params, limit: MAX_PAGE_SIZE, cursor });
        items.push(...page.items);
        cursor = page.nextCursor;
      } while (cursor);
      return items;
    },

    getBytes: async (url, params) =>
      new Uint8Array(await send({ url, params, responseType: "arraybuffer" })),

    /** Multipart. A file is the `formPart` that the phone's picker or camera gave. */
    postForm(url, fields) {
      const form = new FormData();
      for (const [name, value] of Object.entries(fields)) {
        if (value !== undefined) form.append(name, value);
      }
      return post(url, form);
    },

    revoke: () => revokeTokens(server, tokens),
  };
}
