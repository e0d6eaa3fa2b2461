import { photographSheet } from "../../../../dev/sheet-photos/index.js";
import { markingBuilders, questionsFrom } from "../../../../dev/support/marking-builders.js";
import { newSchool, okBody } from "../../support/backend.js";

// Half the usual pixels, which halves the time that it takes to make a photo.
const SMALL_PHOTO = { width: 840, height: 1120 };

/** Tomorrow's exam for one class, supervised by the school's teacher. */
export async function schoolWithExam({
  students = 2,
  correct = "ABCDEABCDE",
  language = "en",
} = {}) {
  const school = await newSchool({ language });
  const { manager, teacher } = school;
  const classGroup = await school.addClass({ name: "11A", students });
  const room = await school.addRoom({ name: "A101" });
  const session = await school.addSession({
    classIds: [classGroup.id],
    roomIds: [room.id],
    supervisorIds: [teacher.id],
  });
  const { examId } = session;
  const builders = markingBuilders(school);
  const key = await builders.addKey({ examId, correct });
  const { studentIds } = classGroup;

  const print = (query, user = manager) =>
    user.get(`/sessions/${session.id}/print/answer-sheets`, query);
  const printed = async (query) => (await print(query).expect(200)).text;

  return {
    ...school,
    ...builders,
    classGroup,
    room,
    session,
    examId,
    key,
    studentIds,
    print,
    printed,
    photograph: async (marks = []) =>
      photographSheet({
        html: await printed(),
        studentId: studentIds[0],
        marks,
        conditions: SMALL_PHOTO,
      }),
    scan: (photo, user = manager, id = examId) =>
      user.post(`/exams/${id}/scans`).attach("photo", photo, "sheet.jpg"),
    reviseKey: (letters) =>
      okBody(manager.put(`/answer-keys/${key.id}`, { ...key, questions: questionsFrom(letters) })),
  };
}
