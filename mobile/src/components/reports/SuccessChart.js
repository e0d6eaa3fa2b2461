import { useState } from "react";
import { FlatList, StyleSheet } from "react-native";
import { useNameSearch } from "../../hooks/name-search.js";
import { useWording } from "../../hooks/wording.js";
import { sizes } from "../../theme/index.js";
import { Across, Grow } from "../Across.js";
import { BigButton } from "../BigButton.js";
import { BottomPanel } from "../BottomPanel.js";
import { EdgeCard } from "../Cards.js";
import { SearchEntry } from "../SearchEntry.js";
import { Type } from "../Type.js";
import { Vacancy } from "../Vacancy.js";
import { SuccessBar, ThresholdKey } from "./SuccessBar.js";

const BARS_IN_CARD = 6;

function EveryBar({ bars, threshold, onClose }) {
  const { say } = useWording();
  const search = useNameSearch(bars, (bar) => bar.label);

  const leaveFor = (bar) => () => {
    onClose();
    bar.onPress();
  };

  return (
    <>
      <SearchEntry value={search.text} onChange={search.setText} />
      <FlatList
        data={search.found}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={14}
        contentContainerStyle={styles.list}
        ListEmptyComponent={<Vacancy icon="search" title={say("common.noMatches")} />}
        renderItem={({ item }) => (
          <SuccessBar {...item} threshold={threshold} onPress={item.onPress && leaveFor(item)} />
        )}
      />
    </>
  );
}

/**
 * A card of `bars`, each a SuccessBar's props and an `id`. Past the first few, the rest open in a
 * searchable panel. Children go above the bars.
 */
export function SuccessChart({ title, bars, threshold, children }) {
  const { say } = useWording();
  const [isOpen, setOpen] = useState(false);
  const close = () => setOpen(false);

  if (bars.length === 0) return null;
  return (
    <EdgeCard>
      <Across>
        <Grow>
          <Type variant="cardTitle" role="heading">
            {title}
          </Type>
        </Grow>
        <ThresholdKey threshold={threshold} />
      </Across>
      {children}
      {bars.slice(0, BARS_IN_CARD).map((bar) => (
        <SuccessBar key={bar.id} {...bar} threshold={threshold} />
      ))}
      {bars.length > BARS_IN_CARD && (
        <BigButton
          tone="plain"
          label={say("reports.showAll", { total: bars.length })}
          onPress={() => setOpen(true)}
        />
      )}
      {isOpen && (
        <BottomPanel isTall title={title} onClose={close}>
          <EveryBar bars={bars} threshold={threshold} onClose={close} />
        </BottomPanel>
      )}
    </EdgeCard>
  );
}

const styles = StyleSheet.create({ list: { gap: sizes.gap, paddingBottom: sizes.gap } });
