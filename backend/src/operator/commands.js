import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";
import { Refusal } from "@chalkbell/shared/errors/index.js";
import {
  institutionCode,
  institutionSchema,
  username,
} from "@chalkbell/shared/schemas/accounts.js";
import { date, line } from "@chalkbell/shared/schemas/fields.js";
import { z } from "zod";
import { StartupError } from "../config/settings.js";
import {
  createInstitution,
  enterByCode,
  setLicence,
} from "../services/accounts/institutions.service.js";
import { resetPassword } from "../services/accounts/passwords.service.js";

const { name, timeZone, language } = institutionSchema.shape;

/** Each command has a schema for each of its `--options`, and gives the lines to print. */
export const COMMANDS = {
  "create-institution": {
    options: {
      code: institutionCode,
      name,
      "time-zone": timeZone,
      "licence-expires": date,
      admin: username,
      "admin-name": line(120).optional(),
      language: language.default("en"),
    },
    async run(parts, { admin, adminName = admin, ...fields }) {
      const created = await createInstitution(parts, fields, {
        username: admin,
        displayName: adminName,
      });
      return [
        `Created ${fields.name} with the code ${fields.code}.`,
        `Administrator: ${admin}`,
        `Temporary password: ${created.admin.temporaryPassword}`,
      ];
    },
  },

  "set-licence": {
    options: { code: institutionCode, "licence-expires": date },
    async run(parts, { code, licenceExpires }) {
      const institution = await setLicence(await enterByCode(parts, code), licenceExpires);
      return [`The licence of ${institution.name} runs to the end of ${licenceExpires}.`];
    },
  },

  "reset-password": {
    options: { code: institutionCode, admin: username },
    async run(parts, { code, admin }) {
      const school = await enterByCode(parts, code);
      const user = await school.store.users.findFirst({
        username: admin,
        role: "admin",
        archived: false,
      });
      if (!user) throw new Refusal("unknown_administrator", { username: admin });
      const { temporaryPassword } = await resetPassword(school, user.id);
      return [`Temporary password: ${temporaryPassword}`];
    },
  },

  "export-institution": {
    options: { code: institutionCode, to: z.string().min(1) },
    async run(parts, { code, to }) {
      const { institution } = await enterByCode(parts, code);
      const isNew = await mkdir(to, { recursive: true, mode: 0o700 });
      if (!isNew) throw new StartupError(`${to} already exists. Name a new folder.`);

      const write = (table, json) => writeFile(path.join(to, `${table}.json`), json);
      await write("institution", JSON.stringify(institution));
      await parts.database.institutions.exportTables(institution.id, write);
      return [`Exported ${institution.name} to ${path.resolve(to)}.`];
    },
  },

  "delete-institution": {
    options: { code: institutionCode, "confirm-name": name },
    async run(parts, { code, confirmName }) {
      const { institution, store } = await enterByCode(parts, code);
      if (confirmName !== institution.name) {
        throw new StartupError(`${code} is ${institution.name}. Nothing was deleted.`);
      }
      await parts.database.institutions.remove(institution.id);
      await store.wakeBoards();
      return [`Deleted ${institution.name} and all of its records.`];
    },
  },
};
