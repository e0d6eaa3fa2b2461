import { Refusal } from "@chalkbell/shared/errors/index.js";
import { MAX_IMPORT_MEGABYTES } from "@chalkbell/shared/import-limits.js";
import { useMutation } from "@tanstack/react-query";
import { mapValues, union } from "es-toolkit";
import { useState } from "react";
import { newcomerUsernames } from "../services/import-report.js";
import { useFeedback } from "./feedback.js";
import { usePhone, useSignedIn } from "./runtime.js";
import { useWrite } from "./server-data.js";

const MAX_FILE_BYTES = MAX_IMPORT_MEGABYTES * 1024 * 1024;

async function sendFile(api, kind, { file, encoding, classId, subjectId, ...choices }) {
  if (file.size > MAX_FILE_BYTES)
    throw new Refusal("too_large", { megabytes: MAX_IMPORT_MEGABYTES });
  return api.postForm(`/imports/${kind}`, {
    encoding,
    classId,
    subjectId,
    ...mapValues(choices, (choice) => JSON.stringify(choice)),
    file: file.formPart,
  });
}

/**
 * One import, from picking a file to saving it. `request` is the file and the user's choices, and
 * `report` is the latest preview. The server keeps nothing, so `revise(choices)` sends it all again.
 */
export function useFileImport(kind) {
  const { api } = useSignedIn();
  const { documents } = usePhone();
  const { showProblem } = useFeedback();
  const [request, setRequest] = useState({});
  const [report, setReport] = useState();
  const [mayBeSaved, setMayBeSaved] = useState(false);
  const [owedSlips, setOwedSlips] = useState([]);

  const preview = useMutation({ mutationFn: (sent) => sendFile(api, kind, sent) });
  const saving = useWrite((api, sent) => sendFile(api, kind, { ...sent, apply: true }));

  function read(next) {
    setRequest(next);
    if (saving.isError) saving.reset();
    preview.mutate(next, {
      onSuccess: setReport,
      onError: (problem) => problem.status === 422 && setReport(undefined),
    });
  }

  const picking = useMutation({
    mutationFn: () => documents.pickFile(),
    onSuccess(file) {
      if (!file) return;
      setReport(undefined);
      read({ file });
    },
    onError(problem) {
      showProblem(problem);
    },
  });

  function save() {
    // A try whose reply was lost may have made these accounts, and their passwords went with it.
    // The first try names them too, in case the system or a proxy resends the request unasked.
    const renewUsernames = union(owedSlips, newcomerUsernames(report));
    setOwedSlips(renewUsernames);
    saving.mutate(
      { ...request, renewUsernames },
      { onError: (problem) => problem.code === "unreachable" && setMayBeSaved(true) },
    );
  }

  const revise = (choices) => read({ ...request, ...choices });

  return { kind, request, report, preview, picking, saving, mayBeSaved, revise, save };
}
