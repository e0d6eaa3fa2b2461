import { dateAfter, dateIn, DAY_MS } from "@chalkbell/shared/time.js";
import { useNow, useToday } from "./clock.js";
import { useSignedIn } from "./runtime.js";
import { useWording } from "./wording.js";

const NEAR_DAYS = { yesterday: -1, today: 0, tomorrow: 1 };

/** A function from an instant to "yesterday, 17:00", or further off to "Thu 7 Jan, 17:00". */
export function useNearMoment() {
  const { timeZone } = useSignedIn().institution;
  const { say, time, moment } = useWording();
  const today = useToday();

  return (instant) => {
    const date = dateIn(instant, timeZone);
    const day = Object.keys(NEAR_DAYS).find((name) => dateAfter(today, NEAR_DAYS[name]) === date);
    return day ? say(`devices.near.${day}`, { time: time(instant) }) : moment(instant);
  };
}

/** A function from a device to when it was last seen. An old read never says "just now". */
export function useLastSeenWords(isCurrent) {
  const { say, ago } = useWording();
  const nearMoment = useNearMoment();
  const now = useNow();

  return ({ state, lastSeen }) => {
    if (!lastSeen) return say("devices.neverSeen");
    if (state === "off") return say("devices.shutDownAt", { when: nearMoment(lastSeen) });
    const isRecent = isCurrent && now - new Date(lastSeen) < DAY_MS;
    return say("devices.seen", { when: isRecent ? ago(lastSeen, now) : nearMoment(lastSeen) });
  };
}
