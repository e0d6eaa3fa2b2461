import { COMMAND_LIFE_MS } from "@chalkbell/shared/boards/commands.js";
import { sessionEnd } from "@chalkbell/shared/sessions.js";
import { instantAfter } from "@chalkbell/shared/time.js";
import { pick } from "es-toolkit";
import { digest } from "../../auth/secrets.js";
import { requireBoardInService } from "./pairing.service.js";
import { keypadSetup } from "./unlock-codes.service.js";

/** All that a board needs to work alone. Its version is a hash, so no change can go unnoticed. */
function setupFrom(orders, { tokenSecret }) {
  const setup = {
    ...pick(orders, ["school", "room", "language", "timeZone", "rules"]),
    exams: orders.sessions.map((session) => ({
      id: session.id,
      title: session.title,
      start: new Date(session.start).toISOString(),
      end: sessionEnd(session),
    })),
    keypad: keypadSetup(orders, tokenSecret),
  };
  return { ...setup, version: digest(JSON.stringify(setup)) };
}

/** A delivered command goes out again until it is answered, since a reply can be lost. */
export async function findNews(parts, { credentialHash }, heldVersion) {
  const now = parts.now().toISOString();
  const issuedAfter = instantAfter(now, -COMMAND_LIFE_MS);
  const orders = await parts.database.agents.handOverOrders(credentialHash, { now, issuedAfter });
  await requireBoardInService(parts, credentialHash, orders);

  const setup = setupFrom(orders, parts.settings);
  const isSetupNew = setup.version !== heldVersion;
  const { commands } = orders;
  if (!isSetupNew && commands.length === 0) return undefined;
  return {
    setup: isSetupNew ? setup : null,
    commands: commands.map((command) => pick(command, ["id", "type", "payload", "issuedAt"])),
  };
}
