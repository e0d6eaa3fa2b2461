import { useState } from "react";
import { useCommandHistory } from "../../hooks/command-progress.js";
import { useNearMoment } from "../../hooks/devices-wording.js";
import { useIssuedCodes } from "../../hooks/devices.js";
import { useMay } from "../../hooks/runtime.js";
import { useWording } from "../../hooks/wording.js";
import { RecordCard } from "../Cards.js";
import { Loaded } from "../Loaded.js";
import { CardList } from "../Scroller.js";
import { Segments } from "../Segments.js";
import { StatusTag } from "../StatusTag.js";
import { GroupHeading, Type } from "../Type.js";
import { Vacancy } from "../Vacancy.js";
import { CommandCard } from "./CommandCard.js";
import { ACTION_LOOKS } from "./looks.js";

const VIEW_ICONS = { commands: "paper-plane", codes: "keypad" };

function SentCommand({ command, subtitle }) {
  const { say } = useWording();
  return (
    <CommandCard
      command={command}
      icon={ACTION_LOOKS[command.type].icon}
      title={say(`devices.commands.${command.type}`)}
      subtitle={subtitle}
    >
      {command.type === "message" && <Type>{command.payload.text}</Type>}
    </CommandCard>
  );
}

function IssuedCode({ code, subtitle }) {
  const { say, moment } = useWording();
  const use = code.usedAt
    ? { kind: "warning", icon: "lock-open", label: say("devices.codes.used") }
    : { kind: "neutral", icon: "ellipse-outline", label: say("devices.codes.unused") };
  return (
    <RecordCard
      icon={code.kind === "printed" ? "print" : "keypad"}
      title={say(`devices.codes.kinds.${code.kind}`)}
      subtitle={subtitle}
      trailing={<StatusTag {...use} />}
      accessible
    >
      {Boolean(code.usedAt) && (
        <Type variant="second">{say("devices.codes.usedAt", { when: moment(code.usedAt) })}</Type>
      )}
    </RecordCard>
  );
}

/** A board's commands below `header`, and for managers also who was given its unlock codes. */
export function BoardHistory({ deviceId, header }) {
  const { say } = useWording();
  const nearMoment = useNearMoment();
  const seesCodes = useMay("school.oversee");
  const [view, setView] = useState("commands");
  const commands = useCommandHistory(deviceId);
  const codes = useIssuedCodes(deviceId, { enabled: view === "codes" });
  const list = { commands, codes }[view];

  function renderEntry(entry) {
    const subtitle = `${entry.issuedByName} · ${nearMoment(entry.issuedAt)}`;
    if (view === "codes") return <IssuedCode code={entry} subtitle={subtitle} />;
    return <SentCommand command={entry} subtitle={subtitle} />;
  }

  const renderEmpty = () => (
    <Vacancy icon={VIEW_ICONS[view]} title={say(`devices.history.none.${view}`)} />
  );
  const views = Object.keys(VIEW_ICONS).map((value) => ({
    value,
    label: say(`devices.history.${value}`),
  }));

  return (
    <CardList
      items={list.data}
      paged={list}
      renderItem={renderEntry}
      empty={<Loaded reads={[list]}>{renderEmpty}</Loaded>}
      header={
        <>
          {header}
          {seesCodes ? (
            <Segments choices={views} value={view} onChange={setView} />
          ) : (
            <GroupHeading>{say("devices.history.commands")}</GroupHeading>
          )}
        </>
      }
    />
  );
}
