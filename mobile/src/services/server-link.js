import { isKnownError } from "@chalkbell/shared/errors/index.js";
import { isJSON } from "es-toolkit";
import { createStore } from "zustand";

export const REQUEST_TIMEOUT_MS = 15_000;
export const QUICK_PROBE_MS = 1500;
const PROBE_EVERY_MS = 3000;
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

/** The server has not carried the request out, and would refuse it again. */
export const isFinalNo = ({ status, code }) =>
  status >= 400 && status < 500 && ![401, 408, 429].includes(status) && code !== "licence_inactive";

const unreachable = () => new RequestFailure(0, { code: "unreachable" });

/** The refusal of a file comes as bytes too, and is no JSON if a proxy wrote it. */
function refusalIn(bytes) {
  const text = new TextDecoder().decode(bytes);
  return isJSON(text) ? JSON.parse(text) : undefined;
}

/**
 * Sends requests, and keeps `connection`, a store of `{ isOnline }`. School Wi-Fi often stays
 * connected while reaching nothing, so "online" means that the server answers.
 */
export function createServerLink({ serverUrl, http, onReachability }) {
  const connection = createStore(() => ({ isOnline: true }));
  const isOnline = () => connection.getState().isOnline;

  function setOnline(value) {
    if (value !== isOnline()) connection.setState({ isOnline: value });
  }

  /** The server's response, or undefined if it gave none. */
  async function ask(request, timeout) {
    const response = await http
      .request({ ...request, baseURL: serverUrl, timeout, validateStatus: null })
      .catch(() => undefined);
    const isAnswered = response?.status > 0 && !GATEWAY_STATUSES.includes(response.status);
    return isAnswered ? response : undefined;
  }

  const answersWithin = async (timeout) =>
    Boolean(await ask({ method: "HEAD", url: "/api/health" }, timeout));

  async function probe(timeout) {
    if (await answersWithin(timeout)) setOnline(true);
  }

  // Android judges by whether it reaches Google, which says nothing of the school's server.
  async function verify(isSaidReachable) {
    if (isSaidReachable === isOnline()) return;
    if (isSaidReachable) await probe(REQUEST_TIMEOUT_MS);
    else setOnline(await answersWithin(QUICK_PROBE_MS));
  }

  async function send(request) {
    // Once the server is known to be silent, nobody waits out a whole time-out to learn it again.
    if (!isOnline()) await probe(QUICK_PROBE_MS);
    if (!isOnline()) throw unreachable();

    const stateAtStart = connection.getState();
    const response = await ask(request, REQUEST_TIMEOUT_MS);
    if (!response) {
      // A request left hanging by an earlier outage says nothing about the connection now.
      if (connection.getState() === stateAtStart) setOnline(false);
      throw unreachable();
    }
    if (response.status < 400) return response.data;

    const isBytes = request.responseType === "arraybuffer";
    throw new RequestFailure(response.status, isBytes ? refusalIn(response.data) : response.data);
  }

  function start() {
    const stopListening = onReachability(verify);
    const prober = setInterval(() => isOnline() || probe(REQUEST_TIMEOUT_MS), PROBE_EVERY_MS);
    return () => {
      stopListening();
      clearInterval(prober);
    };
  }

  const onReconnect = (listener) => connection.subscribe(() => isOnline() && listener());

  return { send, connection, isOnline, onReconnect, start };
}
