import { useRouter } from "expo-router";
import { useMayWriteKey } from "../../hooks/keys.js";
import { useMay } from "../../hooks/runtime.js";
import { useWording } from "../../hooks/wording.js";
import { BigButton } from "../BigButton.js";
import { Callout } from "../Callout.js";

export function KeyNeeded({ examId, classes }) {
  const { say } = useWording();
  const router = useRouter();
  const mayWrite = useMayWriteKey(examId);
  const names = classes.map(({ name }) => name).join(", ");

  return (
    <Callout
      kind="warning"
      icon="key"
      title={say("keys.sheets.keyNeeded", { names })}
      message={say(mayWrite ? "keys.sheets.whyKey" : "keys.sheets.askForKey")}
    >
      {mayWrite && (
        <BigButton
          label={say("keys.sheets.writeKey")}
          onPress={() => router.push(`/exams/${examId}/key?classId=${classes[0].id}`)}
        />
      )}
    </Callout>
  );
}

/** `status` is the plan's: "none" or "attention". */
export function SeatingNeeded({ session, status }) {
  const { say } = useWording();
  const router = useRouter();
  const maySeat = useMay("seating.write");

  return (
    <Callout
      kind="warning"
      icon="grid"
      title={say(`keys.sheets.seating.${status}.title`)}
      message={say(`keys.sheets.seating.${status}.message`)}
    >
      {maySeat && (
        <BigButton
          tone="plain"
          label={say("keys.sheets.openSeating")}
          onPress={() => router.push(`/sessions/${session.id}/seating`)}
        />
      )}
    </Callout>
  );
}
