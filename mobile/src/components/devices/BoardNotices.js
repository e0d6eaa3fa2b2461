import { isReachable } from "@chalkbell/shared/boards/devices.js";
import { DATE_LOCALES } from "@chalkbell/shared/languages.js";
import { MINUTE_MS } from "@chalkbell/shared/time.js";
import { formatDistanceStrict } from "date-fns/formatDistanceStrict";
import { uniq } from "es-toolkit";
import { useNow } from "../../hooks/clock.js";
import { useSignedIn } from "../../hooks/runtime.js";
import { useWording } from "../../hooks/wording.js";
import { kinds } from "../../theme/index.js";
import { Callout } from "../Callout.js";
import { RecordCard } from "../Cards.js";
import { Type } from "../Type.js";
import { ACTION_LOOKS } from "./looks.js";

function ExamClock({ exam }) {
  const { say, time } = useWording();
  const minutes = Math.max(0, Math.ceil((new Date(exam.end) - useNow(1000)) / MINUTE_MS));
  return (
    <RecordCard
      kind="exams"
      icon="timer"
      title={exam.title}
      subtitle={say("devices.exam.showing", { time: time(exam.end) })}
      accessible
      trailing={
        <>
          <Type variant="figure" color={kinds.exams.figure}>
            {minutes}
          </Type>
          <Type variant="small">{say("devices.exam.minutesLeft")}</Type>
        </>
      }
    />
  );
}

/** What the board has on its screen, and a pairing or lock that it lacks. */
export function BoardNotices({ device }) {
  const { say, time, explain } = useWording();
  const { exam, message, lockFailure } = device;
  if (!device.paired) {
    return (
      <Callout
        kind="warning"
        icon="unlink"
        title={say("devices.pairing.needed")}
        message={say("devices.pairing.neededHint")}
      />
    );
  }
  if (!isReachable(device)) return null;

  return (
    <>
      {lockFailure && (
        <Callout kind="bad" title={say("devices.shouldBeLocked")} message={explain(lockFailure)} />
      )}
      {exam && <ExamClock exam={exam} />}
      {message && (
        <Callout
          {...ACTION_LOOKS.message}
          title={say("devices.message.showing", { time: time(message.until) })}
          message={message.text}
        />
      )}
    </>
  );
}

/** Above a long list, names the boards that students can use although they were told to lock. */
export function FailedLocks({ devices }) {
  const { say } = useWording();
  const failed = devices.filter((device) => device.lockFailure && isReachable(device));
  if (failed.length === 0) return null;
  return (
    <Callout
      kind="bad"
      title={say("devices.failedLocks", { count: failed.length })}
      message={uniq(failed.map((device) => device.roomName)).join(", ")}
    />
  );
}

export function ClockWarnings({ device: { warnings, clockSkewSeconds, timeZone } }) {
  const { institution } = useSignedIn();
  const { say, zone, language } = useWording();
  const gap = formatDistanceStrict(clockSkewSeconds * 1000, 0, { locale: DATE_LOCALES[language] });

  return (
    <>
      {warnings.includes("clock") && (
        <Callout
          kind="warning"
          title={say(clockSkewSeconds > 0 ? "devices.clock.fast" : "devices.clock.slow", { gap })}
          message={say("devices.clock.hint")}
        />
      )}
      {warnings.includes("zone") && (
        <Callout
          kind="warning"
          title={say("devices.clock.zone", { timeZone: zone(timeZone) })}
          message={say("devices.clock.zoneHint", { timeZone: zone(institution.timeZone) })}
        />
      )}
    </>
  );
}
