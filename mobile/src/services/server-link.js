import { isKnownError } from "@chalkbell/shared/errors/index.js";
import { createStore } from "zustand";

export const REQUEST_TIMEOUT_MS = 15_000;
const PROBE_MS = 3000;
const GATEWAY_STATUSES = [502, 503, 504];

/** A failed request. `code` is in the error catalogue, and `status` is 0 if nothing answered. */
export class RequestFailure extends Error {
  constructor(status, { code, details = {} } = {}) {
    super(`The request failed with ${status} ${code}`);
    this.status = status;
    this.code = isKnownError(code) ? code : "server_fault";
    this.details = details;
  }
}

/**
 * Sends requests, and keeps `connection`, a store of `{ isOnline }`. School Wi-Fi often stays
 * connected while reaching nothing, so "online" means that the server answers.
 */
export function createServerLink({ serverUrl, http, onReachability }) {
  const connection = createStore(() => ({ isOnline: true }));

  function setOnline(isOnline) {
    if (isOnline !== connection.getState().isOnline) connection.setState({ isOnline });
  }

  async function send(request) {
    const response = await http
      .request({
        ...request,
        baseURL: serverUrl,
        timeout: REQUEST_TIMEOUT_MS,
        validateStatus: null,
      })
      .catch(() => undefined);

    const isAnswered = response?.status > 0 && !GATEWAY_STATUSES.includes(response.status);
    setOnline(isAnswered);
    if (!isAnswered) throw new RequestFailure(0, { code: "unreachable" });
    if (response.status < 400) return response.data;

    const isBytes = request.responseType === "arraybuffer";
    throw new RequestFailure(
      response.status,
      isBytes ? JSON.parse(new TextDecoder().decode(response.data)) : response.data,
    );
  }

  // `send` has already recorded the outcome.
  const probe = () => send({ method: "HEAD", url: "/api/health" }).catch(() => {});

  function start() {
    const stopListening = onReachability(setOnline);
    const prober = setInterval(() => connection.getState().isOnline || probe(), PROBE_MS);
    return () => {
      stopListening();
      clearInterval(prober);
    };
  }

  const onReconnect = (listener) => connection.subscribe(({ isOnline }) => isOnline && listener());

  return { send, connection, onReconnect, start };
}
