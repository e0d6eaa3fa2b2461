import { useRouter } from "expo-router";
import { useWatch } from "react-hook-form";
import { useWording } from "../../hooks/wording.js";
import { RecordCard } from "../Cards.js";
import { RECORD_LOOKS } from "./record-looks.js";

/** In an editor, opens the list of `records` that belong to its record. An archived one has none. */
export function RelatedLink({ records, href }) {
  const { say } = useWording();
  const router = useRouter();
  if (useWatch({ name: "archived" })) return null;
  return (
    <RecordCard
      {...RECORD_LOOKS[records]}
      title={say(`admin.${records}.title`)}
      onPress={() => router.push(href)}
    />
  );
}
