import { Type } from "../Type.js";

function ResultVersion({ record }) {
  return <Type>{record.answers?.join(" ") || record.score}</Type>;
}

export const resultDraftKind = {
  kind: "exams",
  icon: "checkmark-done",
  describe: ({ about }) => ({ title: about.fullName, subtitle: about.examTitle }),
  Version: ResultVersion,
  editorOf: ({ record }) => `/exams/${record.examId}/results`,
};
