import { matchesSearch } from "@chalkbell/shared/text.js";
import { useRouter } from "expo-router";
import { useState } from "react";
import { useExamList } from "../../hooks/exams.js";
import { useNames } from "../../hooks/school.js";
import { useWording } from "../../hooks/wording.js";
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
  const [search, setSearch] = useState("");

  const summary = (exam) =>
    [
      ...exam.subjectIds.map(subjectName),
      say("common.classCount", { count: exam.classIds.length }),
    ].join(" · ");

  const unscheduled = <StatusTag kind="warning" icon="calendar" label={say("exams.toSchedule")} />;
  const empty =
    exams.data?.length > 0 ? (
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
      items={exams.data?.filter((exam) => matchesSearch(exam.title, search))}
      header={
        <>
          {header}
          {onCreate && <RoundButton />}
          {exams.data?.length > 0 && <SearchEntry value={search} onChange={setSearch} />}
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
