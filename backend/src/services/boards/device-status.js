import { clockWarnings, deviceState, isReachable } from "@chalkbell/shared/boards/devices.js";
import { overseesSchool } from "@chalkbell/shared/roles.js";
import { compareNames } from "@chalkbell/shared/text.js";
import { pick } from "es-toolkit";

export const stateAt = ({ lastReport, lastSeen }, now) =>
  deviceState({ state: lastReport?.state, lastSeen }, now);

export const canBeReached = (device, now) => isReachable({ state: stateAt(device, now) });

export const byRoomAndName = (a, b) =>
  compareNames(a.roomName, b.roomName) || compareNames(a.name, b.name);

/** The device as the user sees it, with nothing secret. */
export function describeDevice({ institution, user, now }, ownRoomIds, device) {
  const { lastReport: report } = device;
  const isAhead = (instant) => new Date(instant) > now();
  const isCurrentRoom = ownRoomIds.includes(device.roomId);
  return {
    ...pick(device, [
      "id",
      "name",
      "roomId",
      "roomName",
      "lastSeen",
      "pairingExpiresAt",
      "version",
    ]),
    state: stateAt(device, now()),
    paired: Boolean(device.credentialHash),
    message: report?.message && isAhead(report.message.until) ? report.message : null,
    exam: report?.exam && isAhead(report.exam.end) ? report.exam : null,
    lockFailure: report?.lockFailure ?? null,
    timeZone: report?.timeZone ?? null,
    clockSkewSeconds: report?.clockSkewSeconds ?? null,
    warnings: report ? clockWarnings(report, institution, now()) : [],
    isCurrentRoom,
    canControl: isCurrentRoom || overseesSchool(user),
  };
}
