import { compareNames, matchesSearch } from "@chalkbell/shared/text.js";
import { uniqBy } from "es-toolkit";
import { useState } from "react";
import { useWording } from "../../hooks/wording.js";
import { canEnter, pileOf, standingResult, markingStatus } from "../../services/marking-list.js";
import { ChoicePill, PillStrip, TapPill } from "../Pills.js";
import { CardList } from "../Scroller.js";
import { SearchEntry } from "../SearchEntry.js";
import { GroupHeading } from "../Type.js";
import { Vacancy } from "../Vacancy.js";
import { MarkingLine } from "./MarkingLine.js";
import { MarkingTally } from "./MarkingTally.js";
import { QueuedPhotos } from "./QueuedPhotos.js";

const roomChoice = ({ seat }) => (seat ? { value: seat.roomId, label: seat.roomName } : []);
const classChoice = ({ classId, className }) => ({ value: classId, label: className });

/** A pill for the rooms or classes that these students are in, if there is more than one. */
function PilePill({ students, choiceOf, ...pill }) {
  const choices = uniqBy(students.flatMap(choiceOf), ({ value }) => value);
  if (choices.length < 2) return null;
  return <ChoicePill choices={choices.sort((a, b) => compareNames(a.label, b.label))} {...pill} />;
}

/** The students, with a heading before each run of one room, or of one class among the unseated. */
function withHeadings(students, say) {
  function headingOf({ seat, isInOwnRoom, className }) {
    if (!seat) return className;
    return say(isInOwnRoom ? "results.ownRoom" : "results.room", { room: seat.roomName });
  }
  const headings = students.map(headingOf);
  return students.flatMap((student, index) => {
    const heading = { heading: headings[index], key: `before ${student.studentId}` };
    return headings[index] === headings[index - 1] ? [student] : [heading, student];
  });
}

/** Who is marked and who is not. `filter` is `{ roomId, classId }`, which manual entry follows too. */
export function MarkingRoll({ marking, filter, onFilter, onOpen }) {
  const { say } = useWording();
  const [search, setSearch] = useState("");
  const [hidesDone, setHidesDone] = useState(false);
  const { exam, students } = marking;

  const pile = pileOf(students, filter);
  const shown = pile
    .filter((student) => !hidesDone || markingStatus(student) === "unmarked")
    .filter(({ fullName, number }) => !search || matchesSearch(`${fullName} ${number}`, search));

  const header = (
    <>
      <QueuedPhotos examId={exam.id} />
      <MarkingTally students={pile} />
      <PillStrip>
        <PilePill
          students={students}
          choiceOf={roomChoice}
          label={say("common.room")}
          value={filter.roomId}
          onChange={(roomId) => onFilter({ roomId })}
        />
        <PilePill
          students={students}
          choiceOf={classChoice}
          label={say("common.class")}
          value={filter.classId}
          onChange={(classId) => onFilter({ classId })}
        />
        <TapPill
          label={say("results.onlyUnmarked")}
          icon={hidesDone && "checkmark"}
          isOn={hidesDone}
          onPress={() => setHidesDone(!hidesDone)}
        />
      </PillStrip>
      <SearchEntry value={search} onChange={setSearch} />
    </>
  );
  const empty = search ? (
    <Vacancy icon="search" title={say("common.noMatches")} />
  ) : (
    <Vacancy kind="good" icon="checkmark-done" title={say("results.allMarked")} />
  );

  function renderItem(item) {
    if (item.heading) return <GroupHeading>{item.heading}</GroupHeading>;
    const opens = canEnter(item) || standingResult(item);
    return (
      <MarkingLine student={item} onPress={opens ? () => onOpen(item.studentId) : undefined} />
    );
  }

  return (
    <CardList
      items={filter.classId ? shown : withHeadings(shown, say)}
      keyOf={(item) => item.key ?? item.studentId}
      header={header}
      empty={empty}
      renderItem={renderItem}
    />
  );
}
