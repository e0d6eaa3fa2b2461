import { POLL_HOLD_MS } from "@chalkbell/shared/boards/protocol.js";
import { Refusal } from "@chalkbell/shared/errors/index.js";
import axios from "axios";

const TIMEOUT_MS = 15_000;

/** Keeps the server's `code` and wording. axios's own error would carry the credential into a log. */
function explain({ cause, response, message, code }) {
  if (cause instanceof Refusal) return cause;
  if (!response?.data?.code) return new Error(`Cannot reach the server: ${message || code}`);
  return Object.assign(new Error(response.data.message), { code: response.data.code });
}

/** The server's routes for boards. `sockets` is the Node agent that opens the connections. */
export function openConnection({ server, credential }, sockets) {
  const client = axios.create({
    baseURL: server,
    headers: credential ? { Authorization: `Bearer ${credential}` } : {},
    timeout: TIMEOUT_MS,
    httpAgent: sockets,
    httpsAgent: sockets,
    // Either would lead past the pinned connection.
    proxy: false,
    maxRedirects: 0,
  });

  async function dataOf(request) {
    try {
      return (await request).data;
    } catch (error) {
      throw explain(error);
    }
  }

  return {
    checkHealth: () => dataOf(client.get("/api/health")),
    pair: (code) => dataOf(client.post("/api/board/pairing", { code })),
    report: (report) => dataOf(client.post("/api/board/reports", report)),
    poll: (setup, signal) =>
      dataOf(
        client.get("/api/board/news", {
          params: { setup },
          timeout: POLL_HOLD_MS + TIMEOUT_MS,
          signal,
        }),
      ),
    close: () => sockets.destroy(),
  };
}
