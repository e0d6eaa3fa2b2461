import { useRouter } from "expo-router";
import { useExamList } from "../../hooks/exams.js";
import { useNameSearch } from "../../hooks/name-search.js";
import { useNames } from "../../hooks/school.js";
import { useWording } from "../../hooks/wording.js";
import { dotted } from "../../services/dotted.js";
import { RecordCard } from "../Cards.js";
import { Loaded } from "../Loaded.js";
import { CardList } from "../Scroller.js";
import { SearchEntry } from "../SearchEntry.js";
import { StatusTag } from "../StatusTag.js";
import { Vacancy } from "../Vacancy.js";
import { RoundButton } from "./RoundButton.js";

export function EveryExam({ onCreate, header }) {
  const { say } = useWording();
  const router = useRouter();
  const exams = useExamList();
  const subjectName = useNames("/subjects");
  const search = useNameSearch(exams.data, (exam) => exam.title);

  const summary = (exam) =>
    dotted(
      ...exam.subjectIds.map(subjectName),
      say("common.classCount", { count: exam.classIds.length }),
    );

  const unscheduled = <StatusTag kind="warning" icon="calendar" label={say("exams.toSchedule")} />;
  const empty = search.text ? (
    <Vacancy icon="search" title={say("common.noMatches")} />
  ) : (
    <Vacancy
      kind="exams"
      icon="document-text"
      title={say("exams.noneYet")}
      action={onCreate && { label: say("exams.createOne"), icon: "add", onPress: onCreate }}
    />
  );

  return (
    <CardList
      items={search.found}
      header={
        <>
          {header}
          {onCreate && <RoundButton />}
          {search.isOffered && <SearchEntry value={search.text} onChange={search.setText} />}
        </>
      }
      empty={<Loaded reads={[exams]}>{() => empty}</Loaded>}
      renderItem={(exam) => (
        <RecordCard
          kind="exams"
          title={exam.title}
          subtitle={summary(exam)}
          trailing={exam.isScheduled ? undefined : unscheduled}
          onPress={() => router.push(`/exams/${exam.id}`)}
        />
      )}
    />
  );
}
