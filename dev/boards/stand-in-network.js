import { Agent } from "node:http";
import { openConnection } from "@chalkbell/board/connection.js";

/** Plain HTTP, which the shipped agent has no way to use. */
export const connectPlainly = (pairing) => openConnection(pairing, new Agent({ keepAlive: true }));

/** A board's way to the backend at `url`, with a cable that can be pulled. */
export function standInNetwork(url) {
  let isPluggedIn = true;
  let connection;

  const whilePluggedIn =
    (call) =>
    async (...args) => {
      if (!isPluggedIn) throw new Error("The network cable is pulled");
      return call(...args);
    };

  return {
    connect(pairing) {
      connection = connectPlainly({ ...pairing, server: url });
      const { poll, report } = connection;
      return { ...connection, poll: whilePluggedIn(poll), report: whilePluggedIn(report) };
    },
    isPluggedIn: () => isPluggedIn,
    plugIn() {
      isPluggedIn = true;
    },
    unplug() {
      isPluggedIn = false;
      connection?.close();
    },
  };
}
