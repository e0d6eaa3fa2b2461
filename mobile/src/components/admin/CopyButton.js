import { useState } from "react";
import { usePhone } from "../../hooks/runtime.js";
import { useWording } from "../../hooks/wording.js";
import { BigButton } from "../BigButton.js";

export function CopyButton({ label, text }) {
  const { copyText } = usePhone();
  const { say } = useWording();
  const [isCopied, setCopied] = useState(false);

  async function copy() {
    await copyText(text);
    setCopied(true);
  }

  return (
    <BigButton
      tone="plain"
      icon={isCopied ? "checkmark" : "copy-outline"}
      label={isCopied ? say("admin.copied") : label}
      onPress={copy}
    />
  );
}
