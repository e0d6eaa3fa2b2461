import { randomUUID } from "node:crypto";
import { slowHash } from "@chalkbell/backend/auth/secrets.js";
import { seededRandom } from "@chalkbell/backend/random.js";
import { insertAccounts } from "@chalkbell/backend/services/accounts/users.service.js";
import { enterSchool } from "@chalkbell/backend/services/school-context.js";
import { foldForSearch } from "@chalkbell/shared/text.js";
import { dateAfter, dateIn } from "@chalkbell/shared/time.js";
import { range, uniq } from "es-toolkit";
import { addBoards } from "./boards.js";
import { addExams } from "./exams.js";
import { DEMO_CODE, DEMO_LOGINS, DEMO_PASSWORD, EXPIRED_CODE } from "./logins.js";
import { addKeys, addResults } from "./marking.js";
import { madeUpName } from "./names.js";
import { addPlans } from "./plans.js";
import { addSchoolRecords } from "./school.js";
import { addSeating } from "./seating.js";

const OTHER_TEACHERS = 57;

function otherTeachers(random, count) {
  const names = uniq(range(2 * count).map(() => madeUpName(random)));
  return names.slice(0, count).map((displayName) => ({
    displayName,
    username: foldForSearch(displayName).replace(" ", "."),
    role: "teacher",
  }));
}

/** One transaction, so that an interrupted start leaves no half-made school. */
async function addInstitution(parts, { licenceDays, staff, ...fields }, fill) {
  // The developer's own zone, so that "in progress now" means what they expect.
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  const institution = {
    ...fields,
    id: randomUUID(),
    timeZone,
    language: "en",
    gapThreshold: 50,
    licenceType: "K12_IT",
    licenceExpires: dateAfter(dateIn(parts.now(), timeZone), licenceDays),
  };
  const password = { stored: { hash: await slowHash(DEMO_PASSWORD), temporaryUntil: null } };
  const accounts = staff.map((draft) => ({ draft: { ...draft, id: randomUUID() }, password }));

  await enterSchool(parts, { institution, user: accounts[0].draft }).transaction(async (school) => {
    await school.store.institution.insert(institution);
    const users = await insertAccounts(school, accounts);
    await fill?.(school, users);
  });
}

/**
 * Gives whether the database has the demo now. One that holds any other school is left alone.
 * `size` multiplies the school's classes, rooms and staff.
 */
export async function loadDemoOnce(parts, size = 1) {
  const institutions = await parts.database.institutions.all();
  if (institutions.length > 0) return institutions.some(({ code }) => code === DEMO_CODE);

  const random = seededRandom(2027);
  const staff = [...DEMO_LOGINS, ...otherTeachers(random, size * OTHER_TEACHERS)];
  await addInstitution(
    parts,
    { code: DEMO_CODE, name: "Riverside High School", licenceDays: 365, staff },
    async (school, users) => {
      // The first teacher is the one with the demo login.
      const demo = { random, size, teachers: users.filter(({ role }) => role === "teacher") };
      Object.assign(demo, await addSchoolRecords(school, demo));
      for (const add of [addExams, addKeys, addSeating, addResults, addBoards, addPlans])
        await add(school, demo);
    },
  );
  await addInstitution(parts, {
    code: EXPIRED_CODE,
    name: "Hillside High School",
    licenceDays: -10,
    staff: DEMO_LOGINS,
  });
  return true;
}
