import { randomUUID } from "node:crypto";
import { Refusal } from "@chalkbell/shared/errors/index.js";
import { refuseIfStale } from "../records.js";
import { enterSchool } from "../school-context.js";
import { addUser } from "./users.service.js";

const NEW_INSTITUTION = { licenceType: "K12_IT", gapThreshold: 50, language: "en" };

/** The school with no user acting: for the operator, and for the sign-in page. */
export async function enterByCode(parts, code) {
  const institution = await parts.database.institutions.findByCode(code);
  if (!institution) throw new Refusal("unknown_institution");
  return enterSchool(parts, { institution });
}

export async function createInstitution(parts, fields, firstAdmin) {
  if (await parts.database.institutions.findByCode(fields.code)) {
    throw new Refusal("institution_code_taken", { code: fields.code });
  }
  return enterSchool(parts, { institution: { id: randomUUID() } }).transaction(async (school) => {
    const institution = await school.store.institution.insert({ ...NEW_INSTITUTION, ...fields });
    const admin = await addUser(school, { ...firstAdmin, role: "admin" });
    return { institution, admin };
  });
}

export const changeInstitution = (school, { version, ...changes }) =>
  school.exclusively(async ({ store }) => {
    refuseIfStale({ version }, await store.institution.get());
    await store.wakeBoards();
    return store.institution.update(changes);
  });

export const setLicence = (school, licenceExpires) =>
  school.exclusively(async ({ store }) => {
    await store.wakeBoards();
    return store.institution.update({ licenceExpires });
  });
