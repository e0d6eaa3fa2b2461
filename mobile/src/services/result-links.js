import { pickBy } from "es-toolkit";

const linkTo =
  (screen) =>
  ({ examId, sessionId }, params) => ({
    pathname: `/exams/${examId}/${screen}`,
    params: pickBy({ sessionId, ...params }, Boolean),
  });

export const resultsHref = linkTo("results");
export const scanHref = linkTo("scan");
export const entryHref = linkTo("enter");
