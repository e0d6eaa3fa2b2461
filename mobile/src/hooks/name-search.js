import { matchesSearch } from "@chalkbell/shared/text.js";
import { useState } from "react";
import { SEARCH_FROM } from "../components/SearchEntry.js";

/** Searches a list that the phone holds whole, if it is long enough to need that. */
export function useNameSearch(records = [], nameOf) {
  const [text, setText] = useState("");
  const found = text ? records.filter((record) => matchesSearch(nameOf(record), text)) : records;
  return { text, setText, found, isOffered: text !== "" || records.length >= SEARCH_FROM };
}
