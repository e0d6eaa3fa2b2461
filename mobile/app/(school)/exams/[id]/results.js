import { useLocalSearchParams, useRouter } from "expo-router";
import { useState } from "react";
import { EqualColumns } from "../../../../src/components/Across.js";
import { BigButton } from "../../../../src/components/BigButton.js";
import { Loaded } from "../../../../src/components/Loaded.js";
import { Page } from "../../../../src/components/Page.js";
import { MarkingRoll } from "../../../../src/components/results/MarkingRoll.js";
import { NothingToMark } from "../../../../src/components/results/NothingToMark.js";
import { useMarking } from "../../../../src/hooks/results.js";
import { useWording } from "../../../../src/hooks/wording.js";
import { canEnter } from "../../../../src/services/marking-list.js";
import { entryHref, scanHref } from "../../../../src/services/result-links.js";

export default function MarkingRollScreen() {
  const { id: examId, sessionId } = useLocalSearchParams();
  const { say } = useWording();
  const router = useRouter();
  const [filter, setFilter] = useState({});
  const target = { examId, sessionId };
  const read = useMarking(target);

  const open = (studentId) => router.push(entryHref(target, { ...filter, studentId }));

  const footer = read.data?.students.some(canEnter) && (
    <EqualColumns>
      <BigButton
        tone="plain"
        icon="create-outline"
        label={say("results.byHand")}
        onPress={() => open()}
      />
      <BigButton
        icon="scan"
        label={say("scans.title")}
        onPress={() => router.push(scanHref(target))}
      />
    </EqualColumns>
  );

  return (
    <Page
      kind="exams"
      icon="list"
      title={say("results.title")}
      subtitle={read.data?.exam.title}
      footer={footer}
    >
      <Loaded reads={[read]}>
        {(marking) =>
          marking.students.some((student) => student.paperId) ? (
            <MarkingRoll marking={marking} filter={filter} onFilter={setFilter} onOpen={open} />
          ) : (
            <NothingToMark marking={marking} />
          )
        }
      </Loaded>
    </Page>
  );
}
