import { LICENCE_WARNING_DAYS, licenceDaysLeft } from "@chalkbell/shared/licence.js";
import { MINUTE_MS } from "@chalkbell/shared/time.js";
import { useNow } from "../../hooks/clock.js";
import { useSignedIn } from "../../hooks/runtime.js";
import { useWording } from "../../hooks/wording.js";
import { Callout } from "../Callout.js";

export function LicenceWarning() {
  const { say } = useWording();
  const count = licenceDaysLeft(useSignedIn().institution, useNow(MINUTE_MS));
  if (count > LICENCE_WARNING_DAYS) return null;
  return (
    <Callout
      kind="warning"
      title={count > 0 ? say("admin.licence.endsIn", { count }) : say("admin.licence.endsToday")}
      message={say("admin.licence.renewHint")}
    />
  );
}
