import { useState } from "react";
import { Portal } from "react-native-paper";
import { OpenPanelsContext } from "../hooks/panels.js";
import { Coverable } from "./Coverable.js";

/** Draws every BottomPanel that its children open above them. */
export function PanelHost({ children }) {
  const [openIds, setOpenIds] = useState([]);
  return (
    <OpenPanelsContext value={[openIds, setOpenIds]}>
      <Portal.Host>
        <Coverable isCovered={openIds.length > 0}>{children}</Coverable>
      </Portal.Host>
    </OpenPanelsContext>
  );
}
