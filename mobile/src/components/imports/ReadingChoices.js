import { IMPORT_ENCODINGS } from "@chalkbell/shared/schemas/imports.js";
import { asChoices } from "../../hooks/school.js";
import { useList } from "../../hooks/server-data.js";
import { useWording } from "../../hooks/wording.js";
import { AddMissingRecord } from "../admin/AddingRecords.js";
import { BigButton } from "../BigButton.js";
import { Callout } from "../Callout.js";
import { ChoiceBox } from "../fields/ChoiceEntry.js";
import { NoChoicesYet } from "../NoChoicesYet.js";

const ANSWERING_FIELDS = {
  import_wrong_encoding: "encoding",
  import_class_needed: "classId",
  import_subject_needed: "subjectId",
};

// Too large, or unreadable: sending the same file again would not help.
const FILE_AT_FAULT = [413, 422];

const obstacleOf = ({ preview }) =>
  preview.data?.needsSubject ? { code: "import_subject_needed" } : preview.error;

/** The field of the request that the server is asking for, if any. */
export const openQuestion = (flow) => ANSWERING_FIELDS[obstacleOf(flow)?.code];

/** Why the file and choices have no preview, or nothing if they have one. */
export function ReadingProblem({ flow }) {
  const { say, explain } = useWording();
  const obstacle = obstacleOf(flow);
  if (!obstacle) return null;
  if (openQuestion(flow))
    return <Callout kind="warning" icon="help-circle" title={explain(obstacle)} />;

  const advice = obstacle.code === "unreachable" && say("imports.needsConnection");
  return (
    <Callout kind="bad" title={explain(obstacle)} message={advice}>
      {!FILE_AT_FAULT.includes(obstacle.status) && (
        <BigButton
          tone="plain"
          icon="refresh"
          label={say("common.retry")}
          onPress={() => flow.revise()}
        />
      )}
    </Callout>
  );
}

function RecordQuestion({ records, ...box }) {
  const read = useList(`/${records}`);

  return (
    <>
      {read.data?.length !== 0 && (
        <ChoiceBox choices={asChoices(read.data)} empty={<NoChoicesYet read={read} />} {...box} />
      )}
      {!box.value && <AddMissingRecord records={records} />}
    </>
  );
}

/** The encoding, class and subject. Each shows once it is asked for, and can then be corrected. */
export function ReadingChoices({ flow }) {
  const { say } = useWording();
  const { request, revise } = flow;

  const isAsked = (field) => openQuestion(flow) === field || field in request;
  const answer = (field) => ({
    value: request[field],
    onChange: (value) => revise({ [field]: value }),
  });
  const encodings = IMPORT_ENCODINGS.map((value) => ({
    value,
    label: say(`imports.encodings.${value}`),
  }));

  return (
    <>
      {isAsked("encoding") && (
        <ChoiceBox label={say("imports.encoding")} choices={encodings} {...answer("encoding")} />
      )}
      {isAsked("classId") && (
        <RecordQuestion records="classes" label={say("common.class")} {...answer("classId")} />
      )}
      {isAsked("subjectId") && (
        <RecordQuestion records="subjects" label={say("common.subject")} {...answer("subjectId")} />
      )}
    </>
  );
}
