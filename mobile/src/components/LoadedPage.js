import { Loaded } from "./Loaded.js";
import { Page } from "./Page.js";

/**
 * For a screen that builds its own Page from the data, such as an editor. A bare Page with the
 * same header stands in until every read has arrived. A later failure never closes the editor.
 */
export function LoadedPage({ reads, children, ...header }) {
  if (reads.every((read) => read.data !== undefined))
    return children(...reads.map((read) => read.data));
  return (
    <Page {...header}>
      <Loaded reads={reads}>{children}</Loaded>
    </Page>
  );
}
