import { compareNames } from "@chalkbell/shared/text.js";
import { useNames } from "../../hooks/school.js";
import { useWording } from "../../hooks/wording.js";
import { classesSitting, classesWithoutPaper } from "../../services/key-papers.js";
import { Across } from "../Across.js";
import { TapPill } from "../Pills.js";
import { Type } from "../Type.js";

/** The exam's papers and who sits the one shown. The usual exam, with one for everybody, gets nothing. */
export function PaperPills({ exam, papers, shown, onChoose }) {
  const { say } = useWording();
  const className = useNames("/classes");
  const classNames = (paper) =>
    classesSitting(paper, exam).map(className).sort(compareNames).join(", ");

  if (classesWithoutPaper(exam, [shown]).length === 0 && papers.length === 1) return null;
  return (
    <>
      {papers.length > 1 && (
        <Across wraps gap={8}>
          {papers
            .map((paper) => (paper.id === shown.id ? shown : paper))
            .map((paper) => (
              <TapPill
                key={paper.id ?? "new"}
                label={paper.name || classNames(paper)}
                icon={paper.id ? undefined : "add"}
                isOn={paper === shown}
                onPress={() => paper !== shown && onChoose(paper)}
              />
            ))}
        </Across>
      )}
      <Type variant="second">{say("keys.paper.satBy", { names: classNames(shown) })}</Type>
    </>
  );
}
