import { useWording } from "./wording.js";

const joined = (...parts) => parts.filter(Boolean).join(" · ");

/** Words for the rows of one kind of import. */
export function useRowWording(kind) {
  const { say, weekday } = useWording();

  const describers = {
    students: (student) => ({
      title: student.fullName,
      detail: joined(student.class, say("imports.number", { number: student.number })),
    }),
    staff: ({ displayName, username, role }) => ({
      title: displayName,
      detail: joined(username, say(`common.roles.${role}`)),
    }),
    outcomes: ({ subject, code, text }) => ({ title: joined(code, subject), detail: text }),
    timetable: (lesson) => ({
      title: joined(lesson.class, lesson.subject),
      detail: joined(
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
    place: ({ row, sheet }) => joined(say("imports.row", { row }), sheet),
    earlier: (before) =>
      say("imports.before", { values: joined(...Object.entries(before).map(earlierValue)) }),
  };
}
