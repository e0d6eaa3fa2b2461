import { dateIn } from "@chalkbell/shared/time.js";
import { focusManager } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { useSignedIn } from "./runtime.js";

/** The present moment, renewed on a timer and when the app comes back from the background. */
export function useNow(everyMs = 15_000) {
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    const tick = () => setNow(new Date());
    const timer = setInterval(tick, everyMs);
    const stopListening = focusManager.subscribe(tick);
    return () => {
      clearInterval(timer);
      stopListening();
    };
  }, [everyMs]);

  return now;
}

/** The date in the institution's zone, wherever the phone is. */
export const useToday = () => dateIn(useNow(60_000), useSignedIn().institution.timeZone);
