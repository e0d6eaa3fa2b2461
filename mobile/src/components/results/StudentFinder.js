import { useState } from "react";
import { useWording } from "../../hooks/wording.js";
import { canEnter } from "../../services/marking-list.js";
import { ChoicePanel } from "../ChoicePanel.js";
import { GlyphButton } from "../Tappable.js";
import { markingTag } from "./marking-tags.js";

/** A header button that jumps to any student, for a pile of papers that is out of order. */
export function StudentFinder({ pile, value, onChange }) {
  const { say } = useWording();
  const [isOpen, setOpen] = useState(false);
  const title = say("results.findStudent");

  function asChoice(student) {
    const { studentId, fullName, className, number } = student;
    return {
      value: studentId,
      label: fullName,
      detail: say("exams.classAndNumber", { className, number }),
      tag: markingTag(student, say),
    };
  }

  return (
    <>
      <GlyphButton icon="search" label={title} onPress={() => setOpen(true)} />
      {isOpen && (
        <ChoicePanel
          title={title}
          choices={pile.filter(canEnter).map(asChoice)}
          value={value}
          onChange={(studentId) => studentId !== value && onChange(studentId)}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
