import { range } from "es-toolkit";
import { FlatList } from "react-native";
import { ActivityIndicator } from "react-native-paper";
import { useWording } from "../../hooks/wording.js";
import { dotted } from "../../services/dotted.js";
import { palette } from "../../theme/index.js";
import { BottomPanel } from "../BottomPanel.js";
import { RecordCard } from "../Cards.js";
import { Glyph } from "../Glyph.js";
import { MenuLine } from "../MenuLine.js";
import { StatusTag } from "../StatusTag.js";
import { Type } from "../Type.js";

const LOOKS = {
  room: { kind: "rooms", icon: "business", order: "keys.sheets.seatOrder" },
  class: { kind: "classes", icon: "school", order: "keys.sheets.nameOrder" },
  all: { kind: "students", icon: "people" },
};

function ShareState({ needsKey, isMaking, isMade }) {
  const { say } = useWording();
  if (needsKey) return <StatusTag kind="warning" icon="key" label={say("keys.sheets.noKey")} />;
  if (isMaking) return <ActivityIndicator size={20} accessibilityLabel={say("common.loading")} />;
  if (isMade) return <StatusTag kind="good" icon="checkmark" label={say("keys.sheets.made")} />;
  return <Glyph name="share-outline" size={22} color={palette.brand} />;
}

export function BatchCard({ batch, grouping, isOwnRoom, sharing }) {
  const { say } = useWording();
  const { order, ...look } = LOOKS[grouping];
  const facts = [
    isOwnRoom && say("keys.sheets.ownRoom"),
    say("keys.sheets.count", { count: batch.sheetCount }),
    order && say(order),
  ];
  const state = {
    needsKey: batch.needsKey,
    isMaking: sharing.isMaking(batch),
    isMade: sharing.isMade(batch),
  };

  return (
    <RecordCard
      {...look}
      title={batch.name}
      subtitle={dotted(...facts)}
      accessibilityHint={say("keys.sheets.shareHint")}
      disabled={batch.needsKey || sharing.isBusy}
      onPress={() => sharing.share(batch)}
      endIcon="share-outline"
      trailing={Object.values(state).some(Boolean) ? <ShareState {...state} /> : undefined}
    />
  );
}

/** Stays open while its parts are shared one by one, and ticks off those that are done. */
export function PartsPanel({ batch, sharing }) {
  const { say } = useWording();
  const { sheetCount, partCount, pagesPerPart } = batch;

  function spanOf(part) {
    const first = (part - 1) * pagesPerPart + 1;
    const last = Math.min(part * pagesPerPart, sheetCount);
    return say(first === last ? "keys.sheets.single" : "keys.sheets.span", { first, last });
  }

  return (
    <BottomPanel title={batch.name} onClose={sharing.closeSplit}>
      <Type variant="second">{say("keys.sheets.inParts", { sheetCount, pagesPerPart })}</Type>
      <FlatList
        data={range(1, partCount + 1)}
        keyExtractor={String}
        renderItem={({ item: part }) => (
          <MenuLine
            icon="document-outline"
            label={say("keys.sheets.part", { part })}
            detail={spanOf(part)}
            accessibilityHint={say("keys.sheets.shareHint")}
            disabled={sharing.isBusy}
            onPress={() => sharing.sharePart(batch, part)}
            trailing={
              <ShareState
                isMaking={sharing.isMakingPart(part)}
                isMade={sharing.isPartMade(batch, part)}
              />
            }
          />
        )}
      />
    </BottomPanel>
  );
}
