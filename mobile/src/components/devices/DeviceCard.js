import { isReachable } from "@chalkbell/shared/boards/devices.js";
import { useWording } from "../../hooks/wording.js";
import { Across } from "../Across.js";
import { RecordCard } from "../Cards.js";
import { StatusTag } from "../StatusTag.js";
import { DeviceStateTag } from "./DeviceTags.js";
import { DEVICE_LOOK } from "./looks.js";

function notesOn({ exam, lockFailure, warnings }, { say, time }) {
  const until = exam && say("devices.exam.until", { time: time(exam.end) });
  return [
    exam && { kind: "exams", icon: "timer", label: until },
    lockFailure && { kind: "bad", icon: "alert-circle", label: say("devices.lockFailed") },
    warnings.length > 0 && { kind: "warning", icon: "warning", label: say("devices.wrongTime") },
  ].filter(Boolean);
}

export function DeviceCard({ device, isCurrent, ...card }) {
  const wording = useWording();
  const notes = isCurrent && isReachable(device) ? notesOn(device, wording) : [];

  return (
    <RecordCard
      {...DEVICE_LOOK}
      title={device.name}
      trailing={<DeviceStateTag device={device} isCurrent={isCurrent} />}
      {...card}
    >
      {notes.length > 0 && (
        <Across wraps gap={6}>
          {notes.map((note) => (
            <StatusTag key={note.icon} {...note} />
          ))}
        </Across>
      )}
    </RecordCard>
  );
}
