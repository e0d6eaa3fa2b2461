import { useRouter } from "expo-router";
import { useWording } from "../../hooks/wording.js";
import { BigButton } from "../BigButton.js";

export function RoundButton() {
  const { say } = useWording();
  const router = useRouter();
  return (
    <BigButton
      tone="plain"
      icon="documents-outline"
      label={say("exams.round.title")}
      onPress={() => router.push("/exams/round")}
    />
  );
}
