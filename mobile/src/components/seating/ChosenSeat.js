import { compact } from "es-toolkit";
import { useMay } from "../../hooks/runtime.js";
import { useWording } from "../../hooks/wording.js";
import { dotted } from "../../services/dotted.js";
import { palette } from "../../theme/index.js";
import { Across, Grow } from "../Across.js";
import { TapPill } from "../Pills.js";
import { StatusTag } from "../StatusTag.js";
import { GlyphButton } from "../Tappable.js";
import { Type } from "../Type.js";
import { NOTE_ICONS } from "./PlanRoom.js";

function nextStepFor({ student, place }) {
  if (!student) return "seating.tapStudent";
  return place ? "seating.tapToSwap" : "seating.tapToPlace";
}

/** Who or what has been chosen, in the footer, where it stays in view from room to room. */
export function ChosenSeat({ rooms, choice }) {
  const { say } = useWording();
  const mayWrite = useMay("seating.write");
  const { student, place } = choice;
  const room = rooms.find(({ id }) => id === place?.roomId);
  const where = room
    ? say("seating.placeIn", { ...place, room: room.name })
    : say("seating.noSeat");
  const notes = compact([place?.pinned && "pinned", student?.needsFrontSeat && "needsFront"]);

  return (
    <>
      <Across gap={4}>
        <Grow accessible aria-live="polite">
          <Type variant="cardTitle">{student?.fullName ?? say("seating.emptySeat")}</Type>
          <Type variant="second">
            {dotted(student && say("exams.classAndNumber", student), where)}
          </Type>
        </Grow>
        <GlyphButton icon="close" label={say("common.close")} onPress={choice.clear} />
      </Across>
      {notes.length > 0 && (
        <Across wraps gap={6}>
          {notes.map((note) => (
            <StatusTag
              key={note}
              kind="brand"
              icon={NOTE_ICONS[note]}
              label={say(`seating.notes.${note}`)}
            />
          ))}
        </Across>
      )}
      {mayWrite && (
        <Across>
          <Grow>
            <Type variant="label" color={palette.brandText}>
              {say(nextStepFor(choice))}
            </Type>
          </Grow>
          {student && place && (
            <TapPill
              icon={NOTE_ICONS.pinned}
              label={say(place.pinned ? "seating.unpin" : "seating.pin")}
              isOn={place.pinned}
              onPress={choice.pinOrUnpin}
            />
          )}
        </Across>
      )}
    </>
  );
}
