import { useRouter } from "expo-router";
import { useState } from "react";
import { useMay } from "../../hooks/runtime.js";
import { useWording } from "../../hooks/wording.js";
import { EqualColumns } from "../Across.js";
import { BigButton } from "../BigButton.js";
import { WeekPrintPanel } from "./WeekPrintPanel.js";

/** Planning a whole exam week, and printing the one that `date` is in. */
export function WeekTools({ date }) {
  const { say } = useWording();
  const router = useRouter();
  const mayPlan = useMay("sessions.write");
  const [isPrinting, setPrinting] = useState(false);

  return (
    <>
      <EqualColumns>
        {mayPlan && (
          <BigButton
            tone="plain"
            icon="sparkles"
            label={say("weeks.plan")}
            onPress={() => router.push("/exam-weeks/new")}
          />
        )}
        <BigButton
          tone="plain"
          icon="print-outline"
          label={say("weeks.printouts")}
          onPress={() => setPrinting(true)}
        />
      </EqualColumns>
      {isPrinting && <WeekPrintPanel date={date} onClose={() => setPrinting(false)} />}
    </>
  );
}
