import { BigButton } from "@chalkbell/mobile/src/components/BigButton.js";
import { BottomPanel } from "@chalkbell/mobile/src/components/BottomPanel.js";
import { useWording } from "@chalkbell/mobile/src/hooks/wording.js";
import { fonts, palette, sizes } from "@chalkbell/mobile/src/theme/index.js";
import { useRef } from "react";

const style = {
  padding: 14,
  border: `1px solid ${palette.outline}`,
  borderRadius: sizes.controlRadius,
  font: `17px ${fonts.regular}`,
};

export function MomentPicker({ mode, value, title, onPick, onClose }) {
  const { say } = useWording();
  const input = useRef(null);
  return (
    <BottomPanel title={title} onClose={onClose}>
      <input ref={input} type={mode} aria-label={title} defaultValue={value} style={style} />
      <BigButton label={say("common.done")} onPress={() => onPick(input.current.value || value)} />
    </BottomPanel>
  );
}
