import { payloadFor } from "@chalkbell/shared/boards/commands.js";
import { nextRunOf } from "@chalkbell/shared/boards/rule-times.js";
import { Refusal } from "@chalkbell/shared/errors/index.js";
import { MAX_RULES } from "@chalkbell/shared/schemas/boards.js";
import { idsOf, writeRecord } from "../records.js";

const heldRules = (device) => device.lastReport?.rules ?? [];

/** True also of a board that still holds a rule which is now disabled, or no longer its own. */
function isWaitingFor(rule, device) {
  const held = heldRules(device).find(({ id }) => id === rule.id);
  const shouldHold = rule.enabled && rule.deviceIds.includes(device.id);
  return shouldHold ? held?.version !== rule.version : Boolean(held);
}

const describeRule = ({ now, institution }, devices, rule) => ({
  ...rule,
  nextRun: nextRunOf(rule, now(), institution.timeZone),
  waitingDeviceIds: idsOf(devices.filter((device) => isWaitingFor(rule, device))),
});

export async function getRule(school, id) {
  const rule = await school.store.rules.getById(id);
  return describeRule(school, await school.store.devices.all(), rule);
}

export async function listRules(school, { deviceId, ...query }) {
  const { store } = school;
  const page = await store.rules.page({ ...query, deviceIds: deviceId });
  const devices = await store.devices.all();
  const ruleIds = new Set(idsOf(await store.rules.all()));
  return {
    ...page,
    items: page.items.map((rule) => describeRule(school, devices, rule)),
    deviceIdsWithDeletedRules: idsOf(
      devices.filter((device) => heldRules(device).some(({ id }) => !ruleIds.has(id))),
    ),
  };
}

export const saveRule = (school, draft, id) =>
  school.exclusively(async (school) => {
    const { store } = school;
    if (!id && (await store.rules.count()) >= MAX_RULES) {
      throw new Refusal("too_many_rules", { limit: MAX_RULES });
    }
    await store.devices.getByIds(draft.deviceIds);
    const payload = payloadFor(draft.action, draft.payload);
    const rule = await writeRecord(store.rules, id, { ...draft, payload });
    await store.wakeBoards();
    return getRule(school, rule.id);
  });

export const removeRule = (school, id) =>
  school.exclusively(async ({ store }) => {
    await store.rules.getById(id);
    await store.rules.remove(id);
    await store.wakeBoards();
  });
