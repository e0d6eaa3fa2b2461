import { nameKey } from "@chalkbell/shared/text.js";
import { pick, uniqBy } from "es-toolkit";
import { noteAt } from "../../import/entries.js";
import { spellingKey } from "../../import/names.js";
import { followClasses } from "../exams/rosters.service.js";
import { requireLive } from "../references.js";
import { effectOn, namedRecords, pendingWrites, previewOrSave } from "./changes.js";
import { readInWorker } from "./reading.js";
import { matchStudents, studentsLeftOut } from "./student-matching.js";

const LARGE_IMPORT = 1000;

function enrol({ row, student, rival }, { classes, writes, decisions }) {
  const decision = rival && decisions[rival.id];
  if (rival && !decision) return { action: "conflict" };

  const { fullName, number } = row;
  const { id: classId, name } = classes.claim(row.class, { grade: row.grade });
  const known = decision === "same" ? rival : student;
  if (!known) {
    writes.insert({ classId, fullName, number });
    return { action: "added" };
  }
  const before = { class: classes.nameOf(known.classId), fullName: known.fullName };
  const effect = effectOn(known, before, { class: name, fullName });
  if (effect.action !== "unchanged") writes.update(known, { classId, fullName, archived: false });
  return effect;
}

/** A class such as "Maple" keeps its name as it goes up a year. */
function regradeClasses(entries, classes) {
  const regraded = entries.filter(
    ({ row, statesGrade }) => statesGrade && classes.find(row.class).grade !== row.grade,
  );
  return uniqBy(regraded, ({ row }) => classes.find(row.class)).map(({ place, row }) => {
    classes.update(classes.find(row.class), { grade: row.grade });
    return noteAt(place, "import_class_regraded", { name: row.class, grade: row.grade });
  });
}

function warnOfRenumbering(newcomers, leavers) {
  if (leavers.length === 0) return [];
  const oldNumbers = new Map(
    leavers.map(({ fullName, number }) => [spellingKey(fullName), number]),
  );
  return newcomers.flatMap(({ place, row }) => {
    const number = oldNumbers.get(spellingKey(row.fullName));
    return number ? [noteAt(place, "import_maybe_renumbered", { name: row.fullName, number })] : [];
  });
}

async function planEnrolment(school, { entries, unread }, { decisions = {}, archiveIds }) {
  const { store } = school;
  const students = await store.students.all();
  const classes = await namedRecords(store.classes);
  const writes = pendingWrites(store.students);

  const matches = matchStudents(entries, students);
  const effects = matches.map((match) => enrol(match, { classes, writes, decisions }));
  const saved = entries.filter((_entry, index) => effects[index].action !== "conflict");
  const added = entries.filter((_entry, index) => effects[index].action === "added");
  const disputes = matches.filter((match) => match.rival);
  const rivals = disputes.map((match) => match.rival);
  const missing = studentsLeftOut(students, matches, unread);

  const chosenIds = new Set(archiveIds);
  const leaving = [
    ...missing.filter((student) => chosenIds.has(student.id)),
    ...rivals.filter((student) => decisions[student.id] === "different"),
  ];
  const listedClassIds = new Set(saved.map(({ row }) => classes.find(row.class).id));
  const regradings = regradeClasses(saved, classes);
  const asShown = ({ fullName, classId }) => ({ fullName, class: classes.nameOf(classId) });

  return {
    report: {
      effects,
      removed: leaving.length,
      newClasses: classes.newNames,
      warnings: [...regradings, ...warnOfRenumbering(added, [...missing, ...rivals])],
      conflicts: disputes.map(({ place, row, rival }) => ({
        ...place,
        studentId: rival.id,
        number: row.number,
        current: asShown(rival),
        incoming: pick(row, ["fullName", "class"]),
        decision: decisions[rival.id] ?? null,
      })),
      missing: missing.map((student) => ({
        ...pick(student, ["id", "number"]),
        ...asShown(student),
        inListedClass: listedClassIds.has(student.classId),
      })),
    },
    async write() {
      await classes.write();
      // Leavers go first, which frees their numbers.
      await store.students.updateMany(leaving.map((student) => ({ ...student, archived: true })));
      await writes.write();
      const classIds = new Set([...listedClassIds, ...students.map((student) => student.classId)]);
      await followClasses(school, [...classIds]);
    },
  };
}

export async function importClassLists(school, upload, { apply, classId, ...choices }) {
  if (classId) await requireLive(school.store.classes, [classId]);
  const classes = await school.store.classes.all({ archived: false });
  const reading = await readInWorker(school, "students", {
    ...upload,
    chosenClass: classes.find(({ id }) => id === classId),
    knownGrades: new Map(classes.map(({ name, grade }) => [nameKey(name), grade])),
  });
  const plan = (school) => planEnrolment(school, reading, choices);
  const report = await previewOrSave(school, apply, plan);
  if (apply && reading.entries.length >= LARGE_IMPORT)
    await school.store.students.refreshStatistics();
  return { reading, report };
}
