import { totalPoints } from "@chalkbell/shared/scoring.js";
import { View } from "react-native";
import { useWording } from "../../hooks/wording.js";
import { dotted } from "../../services/dotted.js";
import { palette } from "../../theme/index.js";
import { Type } from "../Type.js";

export function KeyTotal({ questions }) {
  const { say, number } = useWording();
  const total = totalPoints(questions);
  const voidedCount = questions.filter((question) => question.voided).length;
  const counts = [
    say("keys.questionCount", { count: questions.length }),
    voidedCount > 0 && say("keys.voidedCount", { count: voidedCount }),
  ];

  return (
    <View accessible>
      <Type variant="title" color={palette.brandText}>
        {say("keys.total", { count: total, points: number(total, 2) })}
      </Type>
      <Type variant="second">{dotted(...counts)}</Type>
    </View>
  );
}
