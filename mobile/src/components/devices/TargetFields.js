import { uniqBy } from "es-toolkit";
import { useState } from "react";
import { useFormContext, useFormState } from "react-hook-form";
import { boardLabel } from "../../hooks/devices.js";
import { useMay } from "../../hooks/runtime.js";
import { useWording } from "../../hooks/wording.js";
import { ChoiceEntry } from "../fields/ChoiceEntry.js";
import { Labelled } from "../fields/Labelled.js";
import { Segments } from "../Segments.js";

export const boardChoices = (devices) =>
  devices.map((device) => ({ value: device.id, label: boardLabel(device) }));

const roomChoices = (devices) =>
  uniqBy(devices, (device) => device.roomId).map(({ roomId, roomName }) => ({
    value: roomId,
    label: roomName,
  }));

function reachOf({ all, roomIds }) {
  if (all) return "all";
  return roomIds.length > 0 ? "rooms" : "boards";
}

/** Sets one of a form's `all`, `roomIds` and `deviceIds`, from among these devices. */
export function TargetFields({ label, devices }) {
  const { say } = useWording();
  const { getValues, setValue, clearErrors } = useFormContext();
  const { errors } = useFormState();
  const [reach, setReach] = useState(() => reachOf(getValues()));
  const reaches = useMay("school.oversee") ? ["all", "rooms", "boards"] : ["rooms", "boards"];

  function changeReach(chosen) {
    if (chosen === reach) return;
    setReach(chosen);
    setValue("all", chosen === "all");
    setValue("roomIds", []);
    setValue("deviceIds", []);
    clearErrors("deviceIds");
  }

  return (
    <>
      <Labelled
        label={label}
        hint={reach === "all" && say("devices.boardCount", { count: devices.length })}
      >
        <Segments
          choices={reaches.map((value) => ({ value, label: say(`devices.reach.${value}`) }))}
          value={reach}
          onChange={changeReach}
        />
      </Labelled>
      {reach === "rooms" && (
        <ChoiceEntry
          name="roomIds"
          label={say("devices.reach.rooms")}
          choices={roomChoices(devices)}
          // The schema reports a lack of any target on `deviceIds`.
          warning={errors.deviceIds?.message}
          onChange={() => clearErrors("deviceIds")}
        />
      )}
      {reach === "boards" && (
        <ChoiceEntry
          name="deviceIds"
          label={say("devices.reach.boards")}
          choices={boardChoices(devices)}
        />
      )}
    </>
  );
}
