import { finderFor } from "@chalkbell/shared/text.js";
import { difference, union, xor } from "es-toolkit";
import { useMemo, useState } from "react";
import { FlatList } from "react-native";
import { useWording } from "../hooks/wording.js";
import { palette } from "../theme/index.js";
import { EqualColumns } from "./Across.js";
import { BigButton } from "./BigButton.js";
import { BottomPanel } from "./BottomPanel.js";
import { MenuLine } from "./MenuLine.js";
import { SEARCH_FROM, SearchEntry } from "./SearchEntry.js";
import { StatusTag } from "./StatusTag.js";
import { Vacancy } from "./Vacancy.js";

const MARKS = {
  checkbox: { true: "checkbox", false: "square-outline" },
  radio: { true: "radio-button-on", false: "radio-button-off" },
};

const textOf = ({ label, detail }) => `${label} ${detail ?? ""}`;

function ChoiceLine({ choice, role, isChosen, onPress }) {
  return (
    <MenuLine
      role={role}
      aria-checked={isChosen}
      icon={MARKS[role][isChosen]}
      iconColor={isChosen ? palette.brand : palette.outline}
      label={choice.label}
      detail={choice.detail}
      trailing={choice.tag && <StatusTag {...choice.tag} />}
      onPress={onPress}
    />
  );
}

function ManyButtons({ shown, value, onChange, onClose }) {
  const { say } = useWording();
  const values = shown.filter((choice) => !choice.isDiscouraged).map((choice) => choice.value);
  const hasAll = values.length > 0 && difference(values, value).length === 0;
  return (
    <EqualColumns>
      <BigButton
        tone="plain"
        label={say(hasAll ? "common.selectNone" : "common.selectAll")}
        onPress={() => onChange(hasAll ? difference(value, values) : union(value, values))}
      />
      <BigButton label={say("common.done")} onPress={onClose} />
    </EqualColumns>
  );
}

function Choices({ choices, value, onChange, onClose, note, empty }) {
  const { say } = useWording();
  const [search, setSearch] = useState("");
  const isMany = Array.isArray(value);
  const find = useMemo(() => finderFor(choices, textOf), [choices]);
  const shown = find(search);

  function choose(chosen) {
    onChange(isMany ? xor(value, [chosen]) : chosen);
    if (!isMany) onClose();
  }

  const nothing = (
    <Vacancy icon="search" title={say(search ? "common.noMatches" : "common.nothingToChoose")} />
  );

  return (
    <>
      {choices.length >= SEARCH_FROM && <SearchEntry value={search} onChange={setSearch} />}
      {note}
      <FlatList
        data={shown}
        keyExtractor={(choice) => String(choice.value)}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={14}
        ListEmptyComponent={(!search && empty) || nothing}
        renderItem={({ item }) => (
          <ChoiceLine
            choice={item}
            role={isMany ? "checkbox" : "radio"}
            isChosen={isMany ? value.includes(item.value) : value === item.value}
            onPress={() => choose(item.value)}
          />
        )}
      />
      {isMany && <ManyButtons shown={shown} value={value} onChange={onChange} onClose={onClose} />}
    </>
  );
}

/**
 * Picks one of `choices`, or several when `value` is an array. A choice is
 * `{ value, label, detail, tag, isDiscouraged }`: `tag` is a StatusTag's props, and "Select all"
 * skips a discouraged one. `note` goes above the list, and `empty` in place of an empty one.
 */
export function ChoicePanel({ title, ...props }) {
  return (
    <BottomPanel title={title} isTall={props.choices.length >= SEARCH_FROM} onClose={props.onClose}>
      <Choices {...props} />
    </BottomPanel>
  );
}
