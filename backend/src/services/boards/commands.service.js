import { randomUUID } from "node:crypto";
import {
  COMMAND_STATUSES,
  commandAt,
  hasEnded,
  LOCK_ACTIONS,
  payloadFor,
} from "@chalkbell/shared/boards/commands.js";
import { Refusal, wordError } from "@chalkbell/shared/errors/index.js";
import { may } from "@chalkbell/shared/roles.js";
import { countBy, keyBy, omit } from "es-toolkit";
import { idsOf } from "../records.js";
import { getControlledDevice, getControlledDevices, inBoardsTurn } from "./control.service.js";
import { byRoomAndName, canBeReached, stateAt } from "./device-status.js";

function describeCommand(stored, now) {
  const command = omit(commandAt(stored, now), ["institutionId", "position"]);
  return { ...command, error: command.failure && wordError(command.failure) };
}

export async function getCommand({ store, now }, id) {
  const command = await store.commands.findById(id);
  if (!command) throw new Refusal("not_found");
  return describeCommand(command, now());
}

export async function listCommands({ store, now }, deviceId, query) {
  await store.devices.getById(deviceId);
  const page = await store.commands.pageForDevice(deviceId, query);
  return { ...page, items: page.items.map((command) => describeCommand(command, now())) };
}

/** How far the commands that were sent together have got, board by board. */
export async function getBatch({ store, now }, id) {
  const sent = keyBy(await store.commands.inBatch(id), (command) => command.deviceId);
  const devices = await store.devices.all({ id: Object.keys(sent) });
  if (devices.length === 0) throw new Refusal("not_found");

  const commands = devices.sort(byRoomAndName).map((device) => ({
    ...describeCommand(sent[device.id], now()),
    deviceName: device.name,
    roomName: device.roomName,
    deviceState: stateAt(device, now()),
  }));
  const counts = countBy(commands, (command) => command.status);
  return {
    id,
    ended: commands.every(hasEnded),
    counts: Object.fromEntries(COMMAND_STATUSES.map((status) => [status, counts[status] ?? 0])),
    commands,
  };
}

async function queueFor({ store, user, now }, devices, { batchId, type, payload }) {
  const deviceIds = idsOf(devices);
  if (LOCK_ACTIONS.includes(type)) await store.commands.expirePending(deviceIds, LOCK_ACTIONS);
  await store.commands.insertForEach(deviceIds, {
    batchId,
    type,
    payload: payloadFor(type, payload),
    issuedBy: user.id,
    issuedAt: now().toISOString(),
  });
  await store.wakeBoards(deviceIds);
}

export const sendCommand = (school, deviceId, { type, payload }) =>
  inBoardsTurn(school, async (school) => {
    const { store, user, now } = school;
    const device = await getControlledDevice(school, deviceId);
    if (type === "shutdown") {
      if (!may(user, "devices.shutdown")) throw new Refusal("not_permitted");
      if (!canBeReached(device, now())) throw new Refusal("device_offline");
    }

    const batchId = randomUUID();
    await queueFor(school, [device], { batchId, type, payload });
    const [command] = await store.commands.inBatch(batchId);
    return describeCommand(command, now());
  });

export const sendBatch = (school, { id = randomUUID(), type, payload, ...targets }) =>
  inBoardsTurn(school, async (school) => {
    const sent = await school.store.commands.inBatch(id);
    const isAnothers = sent.some((command) => command.issuedBy !== school.user.id);
    if (isAnothers) throw new Refusal("not_permitted");

    const isRepeat = sent.length > 0;
    if (!isRepeat) {
      const devices = await getControlledDevices(school, targets);
      await queueFor(school, devices, { batchId: id, type, payload });
    }
    return getBatch(school, id);
  });
