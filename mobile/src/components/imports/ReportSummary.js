import { NEW_ROOM_LAYOUT } from "@chalkbell/shared/schemas/imports.js";
import { useWording } from "../../hooks/wording.js";
import { EqualColumns } from "../Across.js";
import { RECORD_LOOKS } from "../admin/record-looks.js";
import { Callout } from "../Callout.js";
import { FigureTile, RecordCard } from "../Cards.js";
import { listOfNames } from "../name-list.js";
import { Type } from "../Type.js";
import { ACTION_LOOKS } from "./import-looks.js";

const MOST_LETTERS_SHOWN = 800;

export function CountTiles({ report: { applied, counts } }) {
  const { say } = useWording();
  const { changed, unchanged } = counts;
  const figures = { added: counts.added + counts.restored, changed, unchanged };

  return (
    <EqualColumns>
      {Object.entries(figures).map(([action, figure]) => (
        <FigureTile
          key={action}
          {...ACTION_LOOKS[action]}
          figure={figure}
          label={say(`imports.${applied ? "done" : "toDo"}.${action}`)}
        />
      ))}
    </EqualColumns>
  );
}

/** The parts of the file that saving would leave out. */
export function FileNotices({ report: { problems, skippedSheets, unknownTeachers = [] } }) {
  const { say } = useWording();

  return (
    <>
      {problems.length > 0 && (
        <Callout
          kind="bad"
          title={say("imports.problems", { count: problems.length })}
          message={say("imports.problemsAdvice")}
        />
      )}
      {unknownTeachers.length > 0 && (
        <Callout
          kind="warning"
          title={say("imports.unknownTeachers", { count: unknownTeachers.length })}
          message={say("imports.unknownTeachersAdvice", {
            names: listOfNames(unknownTeachers, say, MOST_LETTERS_SHOWN),
          })}
        />
      )}
      {skippedSheets.length > 0 && (
        <Callout
          kind="neutral"
          title={say("imports.skippedSheets", { count: skippedSheets.length })}
          message={listOfNames(skippedSheets, say, MOST_LETTERS_SHOWN)}
        />
      )}
    </>
  );
}

/** The classes, subjects and rooms that the file names and the school lacked. */
export function NewRecords({ report: { newClasses, newSubjects, newRooms } }) {
  const { say } = useWording();

  return Object.entries({ classes: newClasses, subjects: newSubjects, rooms: newRooms })
    .filter(([, names]) => names.length > 0)
    .map(([records, names]) => (
      <RecordCard
        key={records}
        {...RECORD_LOOKS[records]}
        title={say(`imports.new.${records}`, { count: names.length })}
        subtitle={listOfNames(names, say, MOST_LETTERS_SHOWN)}
      >
        {records === "rooms" && (
          <Type variant="label">{say("imports.new.roomLayout", NEW_ROOM_LAYOUT)}</Type>
        )}
      </RecordCard>
    ));
}
