import { useRuntime } from "../../hooks/runtime.js";
import { useWording } from "../../hooks/wording.js";
import { Segments } from "../Segments.js";

// Each is named in itself, so that it can be found from the other.
export const LANGUAGE_CHOICES = [
  { value: "en", label: "English" },
  { value: "tr", label: "Türkçe" },
];

export function LanguageChoice() {
  const { preferences } = useRuntime();
  const { language } = useWording();
  return (
    <Segments
      choices={LANGUAGE_CHOICES}
      value={language}
      onChange={(chosenLanguage) => preferences.setState({ chosenLanguage })}
    />
  );
}
