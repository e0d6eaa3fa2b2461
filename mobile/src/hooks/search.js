import { useEffect, useState } from "react";

const PAUSE_MS = 250;

/** For a search that the server runs: `text` follows the keys, and `search` waits for a pause. */
export function useSearch() {
  const [text, setText] = useState("");
  const [search, setSearch] = useState(undefined);

  useEffect(() => {
    const timer = setTimeout(() => setSearch(text.trim() || undefined), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);

  return { text, setText, search };
}
