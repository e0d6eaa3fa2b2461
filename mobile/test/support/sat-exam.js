import { waitFor } from "@testing-library/react-native";
import { newSchool } from "./server.js";

/**
 * An exam that three students sat yesterday under the school's teacher. `correct` is its key, a
 * letter for each 10-point question, where W is a written one. Other fields are the session's.
 */
export async function satExam({ correct = "ABCDE", ...sessionFields } = {}) {
  const { markingBuilders } = await importInNode("@chalkbell/dev/support/marking-builders.js");
  const { photographSheet } = await importInNode("@chalkbell/dev/sheet-photos/index.js");
  const school = await newSchool();
  const { teacher, store } = school;
  const { addKey, addResult } = markingBuilders(school);

  const classGroup = await school.addClass({ name: "9A" });
  const enrol = (fullName) => school.addStudent({ classId: classGroup.id, fullName });
  const [ada, berk] = await Promise.all(["Ada Kaya", "Berk Tan", "Can Öz"].map(enrol));
  const session = await school.addSession({
    classIds: [classGroup.id],
    supervisorIds: [teacher.id],
    start: school.at("09:00", { inDays: -1 }),
    ...sessionFields,
  });
  const { examId } = session;
  await addKey({ examId, correct });

  return {
    ...school,
    classGroup,
    session,
    ada,
    berk,
    hrefOf: (screen) => `/exams/${examId}/${screen}?sessionId=${session.id}`,
    mark: (student, fields) => addResult({ examId, studentId: student.id, ...fields }),

    /** A photo of the student's page of the printed sheets, with these marks on it. */
    async photoOf(student, marks) {
      const { text: html } = await teacher.get(`/sessions/${session.id}/print/answer-sheets`);
      return photographSheet({ html, studentId: student.id, marks });
    },

    /** Waits until the server's result for the student has these fields. */
    expectSaved: (student, fields) =>
      waitFor(async () =>
        expect(await store.results.findFirst({ examId, studentId: student.id })).toMatchObject(
          fields,
        ),
      ),
  };
}
