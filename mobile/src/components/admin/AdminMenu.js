import { useRouter } from "expo-router";
import { useNow } from "../../hooks/clock.js";
import { useNearMoment } from "../../hooks/devices-wording.js";
import { useWording } from "../../hooks/wording.js";
import { EqualColumns } from "../Across.js";
import { FigureTile, RecordCard } from "../Cards.js";
import { RULE_LOOK } from "../devices/looks.js";
import { RECORD_LOOKS } from "./record-looks.js";

const TILE_ROWS = [
  ["users", "students"],
  ["classes", "rooms"],
  ["subjects", "devices"],
];

function useRulesSubtitle({ counts, nextRule }) {
  const { say } = useWording();
  const nearMoment = useNearMoment();
  const now = useNow();

  if (counts.rules === 0) return say("admin.rules.none");
  // Offline, the saved next run may have passed.
  if (!nextRule || new Date(nextRule.at) < now)
    return say("admin.rules.count", { count: counts.rules });

  return say("admin.rules.next", { name: nextRule.name, when: nearMoment(nextRule.at) });
}

export function AdminMenu({ summary }) {
  const { say } = useWording();
  const router = useRouter();
  const rulesSubtitle = useRulesSubtitle(summary);
  const opening = (screen) => () => router.push(`/manage/${screen}`);

  return (
    <>
      {TILE_ROWS.map((row) => (
        <EqualColumns key={row[0]}>
          {row.map((records) => (
            <FigureTile
              key={records}
              {...RECORD_LOOKS[records]}
              figure={summary.counts[records]}
              label={say(`admin.${records}.title`)}
              onPress={opening(records)}
            />
          ))}
        </EqualColumns>
      ))}
      <RecordCard
        {...RULE_LOOK}
        title={say("admin.rules.title")}
        subtitle={rulesSubtitle}
        onPress={opening("rules")}
      />
      <RecordCard
        kind="good"
        icon="document-attach"
        title={say("admin.importFile")}
        subtitle={say("admin.importHint")}
        onPress={opening("import")}
      />
      <RecordCard
        {...RECORD_LOOKS.lessons}
        title={say("admin.lessons.title")}
        subtitle={say("admin.lessons.perWeek", { count: summary.counts.lessons })}
        onPress={opening("timetable")}
      />
      <RecordCard
        kind="admin"
        icon="options"
        title={say("admin.institution.title")}
        subtitle={say("admin.institution.hint")}
        onPress={opening("institution")}
      />
    </>
  );
}
