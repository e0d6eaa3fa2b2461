import { useEffect } from "react";
import { useStore } from "zustand";
import { BarePage } from "../src/components/BarePage.js";
import { BigButton } from "../src/components/BigButton.js";
import { Vacancy } from "../src/components/Vacancy.js";
import { useAskedSignOut } from "../src/hooks/account.js";
import { useRuntime } from "../src/hooks/runtime.js";
import { useWording } from "../src/hooks/wording.js";

const RENEWAL_CHECK_MS = 30_000;

export default function LicenceInactiveScreen() {
  const { account } = useRuntime();
  const { say, explain, date } = useWording();
  const institution = useStore(account.store).profile?.institution;
  const signOut = useAskedSignOut();

  useEffect(() => {
    const timer = setInterval(account.reloadProfile, RENEWAL_CHECK_MS);
    return () => clearInterval(timer);
  }, [account]);

  if (!institution) return null;
  return (
    <BarePage>
      <Vacancy
        kind="bad"
        icon="lock-closed"
        title={explain({ code: "licence_inactive" })}
        message={say("account.licenceEnded", {
          school: institution.name,
          date: date(institution.licenceExpires),
        })}
      />
      <BigButton
        tone="plain"
        icon="log-out-outline"
        label={say("account.signOut")}
        onPress={signOut}
      />
    </BarePage>
  );
}
