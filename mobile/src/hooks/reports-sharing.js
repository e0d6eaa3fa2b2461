import { compact } from "es-toolkit";
import { useShareFile, useSharePdf, XLSX } from "./sharing.js";
import { useWording } from "./wording.js";

/** Each way of sharing takes a class as `{ classId, name }`, or nothing for every class in reach. */
export function useExamSharing({ examId, title }) {
  const { say } = useWording();
  const pdf = useSharePdf();
  const file = useShareFile();

  const nameOf = (document, classGroup) =>
    compact([title, classGroup?.name, say(`reports.documents.${document}`)]).join(" ");

  const printed = (document) => (classGroup) =>
    pdf.mutate({
      path: `/reports/exams/${examId}/print/${document}`,
      params: { classId: classGroup?.classId },
      name: nameOf(document, classGroup),
    });

  return {
    isBusy: pdf.isPending || file.isPending,
    analysis: printed("analysis"),
    slips: printed("slips"),
    workbook: (classGroup) =>
      file.mutate({
        path: `/reports/exams/${examId}/workbook`,
        params: { classId: classGroup?.classId },
        name: `${nameOf("workbook", classGroup)}.xlsx`,
        mimeType: XLSX,
      }),
  };
}
