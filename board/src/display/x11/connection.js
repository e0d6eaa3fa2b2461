import { Refusal } from "@chalkbell/shared/errors/index.js";
import x11 from "x11";
import { isXwayland } from "./xwayland.js";

const unreachable = (cause) => Object.assign(new Refusal("display_unreachable"), { cause });

function handshake(address) {
  return new Promise((resolve, reject) => {
    const options = { display: address, shm: false };
    const client = x11.createClient(options, (error, setup) =>
      error ? reject(error) : resolve(setup),
    );
    // This also takes the errors of requests that nobody waits for, such as on a window just gone.
    client.on("error", reject);
  });
}

function connectionOf({ client, screen: screens }) {
  const waiting = new Set();
  let isOpen = true;

  function end() {
    isOpen = false;
    for (const reject of waiting) reject(unreachable());
    waiting.clear();
  }

  /** Sends a request of the client or of an extension, and waits until the server has done it. */
  function ask(target, request, ...values) {
    return new Promise((resolve, reject) => {
      if (!isOpen) throw unreachable();
      waiting.add(reject);
      target[request](...values, (error, reply) => {
        waiting.delete(reject);
        if (error) reject(unreachable(error));
        else resolve(reply);
      });
    });
  }

  // The library shares one cache of atoms among all connections, but each login has a new server.
  client.atoms = { ...client.atoms };
  client.on("end", end);
  client.on("error", (error) => error.syscall && end());

  return {
    client,
    screens,
    screen: screens[client.screenNum],
    ask,
    extension: (name) => ask(client, "require", name),

    /** The server then destroys this connection's windows and ends its grabs. */
    close() {
      end();
      client.terminate();
    },
  };
}

/** A connection to an X server that owns its screen and input. Every failure is a Refusal. */
export async function connect(address) {
  const setup = await handshake(address).catch((cause) => Promise.reject(unreachable(cause)));
  const connection = connectionOf(setup);
  try {
    if (await isXwayland(connection)) throw new Refusal("display_wayland");
    return connection;
  } catch (error) {
    connection.close();
    throw error;
  }
}

/** Runs `work(connection)` on a connection that closes after it, whatever happens. */
export async function withConnection(address, work) {
  const connection = await connect(address);
  return work(connection).finally(connection.close);
}
