import { dotted } from "../services/dotted.js";
import { useWording } from "./wording.js";

/** Words for the rows of one kind of import. */
export function useRowWording(kind) {
  const { say, weekday } = useWording();

  const describers = {
    students: (student) => ({
      title: student.fullName,
      detail: dotted(student.class, say("imports.number", { number: student.number })),
    }),
    staff: ({ displayName, username, role }) => ({
      title: displayName,
      detail: dotted(username, say(`common.roles.${role}`)),
    }),
    outcomes: ({ subject, code, text }) => ({ title: dotted(code, subject), detail: text }),
    timetable: (lesson) => ({
      title: dotted(lesson.class, lesson.subject),
      detail: dotted(
        `${weekday(lesson.day, "abbreviated")} ${lesson.startTime}–${lesson.endTime}`,
        lesson.teacher,
        lesson.room,
      ),
    }),
  };

  function earlierValue([field, value]) {
    if (field === "role") return say(`common.roles.${value}`);
    return value ?? say("imports.noRoom");
  }

  return {
    /** A row's values as `{ title, detail }`. */
    describe: describers[kind],
    place: ({ row, sheet }) => dotted(say("imports.row", { row }), sheet),
    earlier: (before) =>
      say("imports.before", { values: dotted(...Object.entries(before).map(earlierValue)) }),
  };
}
