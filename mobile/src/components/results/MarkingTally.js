import { countBy } from "es-toolkit";
import { useWording } from "../../hooks/wording.js";
import { markingStatus } from "../../services/marking-list.js";
import { EqualColumns } from "../Across.js";
import { FigureTile } from "../Cards.js";
import { STATUS_LOOKS } from "./marking-tags.js";

/** How many of these students are marked, still to mark and absent. */
export function MarkingTally({ students }) {
  const { say } = useWording();
  const counts = countBy(students, markingStatus);
  return (
    <EqualColumns>
      {Object.entries(STATUS_LOOKS).map(([status, look]) => (
        <FigureTile
          key={status}
          {...look}
          figure={counts[status] ?? 0}
          label={say(`results.statuses.${status}`)}
        />
      ))}
    </EqualColumns>
  );
}
