/** Which cached reads show a result, and each of them once the server has taken that result. */
export const resultReads = {
  pathOf: (result) => `/exams/${result.examId}/marking`,
  withSaved: (list, result) => ({
    ...list,
    students: list.students.map((student) =>
      student.studentId === result.studentId ? { ...student, status: "marked", result } : student,
    ),
  }),
};
