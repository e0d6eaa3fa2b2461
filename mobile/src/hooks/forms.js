import { wordedIn } from "@chalkbell/shared/schemas/problems.js";
import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useWording } from "./wording.js";

/**
 * A form checked by the server's own schema. If `values` changes, as when a newer version of the
 * record arrives, the fields that the user has not touched follow it.
 */
export function useSchemaForm(schema, values) {
  const { language } = useWording();
  return useForm({
    resolver: zodResolver(schema, wordedIn(language)),
    values,
    resetOptions: { keepDirtyValues: true },
  });
}
