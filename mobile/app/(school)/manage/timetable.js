import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import {
  AddRecordButton,
  ImportFileButton,
  NoRecordsYet,
} from "../../../src/components/admin/AddingRecords.js";
import { RECORD_LOOKS } from "../../../src/components/admin/record-looks.js";
import { weekdayChoices } from "../../../src/components/admin/LessonFields.js";
import { WeekLessons } from "../../../src/components/admin/WeekLessons.js";
import { Loaded } from "../../../src/components/Loaded.js";
import { Page } from "../../../src/components/Page.js";
import { ChoicePill, PillStrip } from "../../../src/components/Pills.js";
import { Segments } from "../../../src/components/Segments.js";
import { asChoices } from "../../../src/hooks/school.js";
import { useList } from "../../../src/hooks/server-data.js";
import { useWording } from "../../../src/hooks/wording.js";

const OWNERS = {
  class: { field: "classId", path: "/classes", phrase: "common.class" },
  teacher: { field: "teacherId", path: "/users", phrase: "common.roles.teacher" },
  room: { field: "roomId", path: "/rooms", phrase: "common.room" },
};

/** The week of one class, teacher or room: its owner. */
export default function WeeklyLessonsScreen() {
  const wording = useWording();
  const { say } = wording;
  const { by = "class", ownerId: linkedId } = useLocalSearchParams();
  const [view, setView] = useState(by);
  const [chosenIds, setChosenIds] = useState({ [by]: linkedId });
  const [day, setDay] = useState();

  const { field, path, phrase } = OWNERS[view];
  const owners = useList(path);
  const ownerId = chosenIds[view] ?? owners.data?.[0]?.id;
  const week = useList("/lessons", { [field]: ownerId ?? null }, { enabled: Boolean(ownerId) });
  const adding = { records: "lessons", preset: { [field]: ownerId, day } };

  const controls = (
    <>
      <Segments
        choices={Object.keys(OWNERS).map((value) => ({ value, label: say(OWNERS[value].phrase) }))}
        value={view}
        onChange={setView}
      />
      {ownerId && (
        <PillStrip>
          <ChoicePill
            isRequired
            label={say(phrase)}
            choices={asChoices(owners.data)}
            value={ownerId}
            onChange={(id) => setChosenIds({ ...chosenIds, [view]: id })}
          />
          <ChoicePill
            label={say("admin.lessons.day")}
            choices={weekdayChoices(wording)}
            value={day}
            onChange={setDay}
          />
        </PillStrip>
      )}
    </>
  );

  return (
    <Page
      {...RECORD_LOOKS.lessons}
      title={say("admin.lessons.title")}
      subtitle={week.data && say("admin.lessons.perWeek", { count: week.data.length })}
      action={<ImportFileButton importKind="timetable" />}
      floating={<AddRecordButton {...adding} />}
    >
      <WeekLessons
        lessons={week.data?.filter((lesson) => day === undefined || lesson.day === day)}
        ownerField={field}
        header={controls}
        empty={
          <Loaded reads={[ownerId ? week : owners]}>
            {() => <NoRecordsYet {...adding} importKind="timetable" />}
          </Loaded>
        }
      />
    </Page>
  );
}
