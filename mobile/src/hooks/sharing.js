import { useMutation } from "@tanstack/react-query";
import { useFeedback } from "./feedback.js";
import { usePhone, useSignedIn } from "./runtime.js";

export const XLSX = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet";

function useSharing(share) {
  const { api } = useSignedIn();
  const { documents } = usePhone();
  const { showProblem } = useFeedback();
  return useMutation({
    mutationFn: (request) => share({ api, documents }, request),
    onError(problem) {
      showProblem(problem);
    },
  });
}

/** `mutate({ path, params, name })` shares the server's printed page as a PDF. A `body` is POSTed. */
export const useSharePdf = () =>
  useSharing(async ({ api, documents }, { path, params, body, name }) => {
    const html = await (body ? api.post(path, body) : api.get(path, params));
    await documents.sharePdf({ html, name });
  });

/** `mutate({ path, params, name, mimeType })` shares a file as the server gives it. */
export const useShareFile = () =>
  useSharing(async ({ api, documents }, { path, params, name, mimeType }) => {
    await documents.shareFile({ bytes: await api.getBytes(path, params), name, mimeType });
  });
