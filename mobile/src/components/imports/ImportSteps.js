import { useImportGuard } from "../../hooks/imports-leaving.js";
import { useFileImport } from "../../hooks/imports.js";
import { useWording } from "../../hooks/wording.js";
import { FileStep } from "./FileStep.js";
import { KIND_LOOKS } from "./import-looks.js";
import { PreviewStep } from "./PreviewStep.js";
import { SavedStep } from "./SavedStep.js";

export function ImportSteps({ kind }) {
  const { say } = useWording();
  const flow = useFileImport(kind);
  useImportGuard(flow);

  const { request, report, saving } = flow;
  const header = {
    ...KIND_LOOKS[kind],
    title: say(`imports.kinds.${kind}.title`),
    subtitle: request.file?.name,
  };

  if (saving.isSuccess) return <SavedStep flow={flow} {...header} />;
  if (report && !report.needsSubject) return <PreviewStep flow={flow} {...header} />;
  return <FileStep flow={flow} {...header} />;
}
