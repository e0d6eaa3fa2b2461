/**
 * A board tells two times. Rules go by its own `now()` and `timeZone`. Exams, messages and the
 * screen go by `schoolNow()`, which the agent keeps in step with the server through `offsetMs`.
 */
export function boardClock({ now, timeZone }) {
  const clock = {
    now,
    timeZone,
    offsetMs: 0,
    schoolNow: () => new Date(now().getTime() + clock.offsetMs),
  };
  return clock;
}

export const systemClock = () =>
  boardClock({
    now: () => new Date(),
    // Node names no zone when the system's is unset or misspelt, and then keeps UTC.
    timeZone:
      new Intl.DateTimeFormat().resolvedOptions().timeZone?.replace("Etc/Unknown", "UTC") ?? "UTC",
  });
