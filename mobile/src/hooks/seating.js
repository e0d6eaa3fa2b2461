import { readKey } from "../services/reads.js";
import { useSignedIn } from "./runtime.js";
import { useRead, useWrite } from "./server-data.js";

export const planPath = (sessionId) => `/sessions/${sessionId}/seating`;

/** The saved plan, with each student's attendance. Others change it, so every visit asks again. */
export const useSavedSeating = (sessionId, options) =>
  useRead(planPath(sessionId), undefined, { staleTime: 0, ...options });

/** A write that answers with the saved plan, which is then shown without waiting for a read. */
export function useSeatingWrite(sessionId, write) {
  const { queryClient } = useSignedIn();
  return useWrite(async (api, input) =>
    queryClient.setQueryData(readKey(planPath(sessionId)), await write(api, input)),
  );
}
