import { uniq } from "es-toolkit";
import { memo } from "react";
import { useRowWording } from "../../hooks/imports-wording.js";
import { useWording } from "../../hooks/wording.js";
import { kinds, palette } from "../../theme/index.js";
import { RecordCard } from "../Cards.js";
import { StatusTag } from "../StatusTag.js";
import { Type } from "../Type.js";
import { ACTION_LOOKS } from "./import-looks.js";

/** One row of the file, and what becomes of it. */
export const FileLineCard = memo(function FileLineCard({ kind, line }) {
  const { say, explain } = useWording();
  const { describe, place, earlier } = useRowWording(kind);
  const { action, record, before = {} } = line;
  const notes = uniq(line.notes.map(explain)).join("\n");
  const tag = <StatusTag {...ACTION_LOOKS[action]} label={say(`imports.lines.${action}`)} />;

  if (action === "problem")
    return <RecordCard accessible kind="bad" title={place(line)} subtitle={notes} trailing={tag} />;

  const { title, detail } = describe(record);
  const trailing = (
    <>
      {tag}
      <Type variant="small">{place(line)}</Type>
    </>
  );

  return (
    <RecordCard
      accessible
      kind={notes ? "warning" : undefined}
      title={title}
      subtitle={detail}
      trailing={trailing}
    >
      {Object.keys(before).length > 0 && (
        <Type variant="label" color={palette.brandText}>
          {earlier(before)}
        </Type>
      )}
      {Boolean(notes) && (
        <Type variant="label" color={kinds.warning.figure}>
          {notes}
        </Type>
      )}
    </RecordCard>
  );
});
