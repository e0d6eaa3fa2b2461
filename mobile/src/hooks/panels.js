import { without } from "es-toolkit";
import { createContext, use, useEffect, useId } from "react";

/** The state of PanelHost: the ids of the open panels, lowest first, and their setter. */
export const OpenPanelsContext = createContext(null);

/** Counts the caller as an open panel, and gives whether a later one lies over it. */
export function usePanelLayer() {
  const id = useId();
  const [openIds, setOpenIds] = use(OpenPanelsContext);

  useEffect(() => {
    setOpenIds((ids) => [...ids, id]);
    return () => setOpenIds((ids) => without(ids, id));
  }, [id, setOpenIds]);

  return { isCovered: openIds.slice(0, -1).includes(id) };
}
