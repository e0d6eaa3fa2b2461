import { Refusal } from "@chalkbell/shared/errors/index.js";
import { userSchema } from "@chalkbell/shared/schemas/accounts.js";
import { headed } from "../columns.js";
import { interpretRecords, quoted, storable } from "../entries.js";
import { openUpload } from "../files/open-file.js";
import { spellingKey } from "../names.js";
import { NAME_HEADERS, personIn, storablePerson } from "../people.js";
import { isRemark, isSummary, standsAlone } from "../remarks.js";
import { tableRecords } from "../table.js";

// Whole titles only where they grant more, so that an "Admin assistant" is no administrator.
const ROLE_TITLES = {
  admin: /^((institution|system)?admin(istrator)?|yonetici|(kurum|sistem)yoneticisi)$/,
  manager:
    /^(manager|idareci|(okul)?mudur(u|v|vekili|(bas)?(yardimcisi|yrd)|yetkiliogretmen)?|(deputy|vice|assistant)?(principal|head|headteacher))$/,
  teacher: /teacher|ogretmen/,
};

function roleIn(title = "") {
  const key = spellingKey(title);
  return Object.keys(ROLE_TITLES).find((role) => ROLE_TITLES[role].test(key));
}

function isPerson(values, cells) {
  const name = personIn(values);
  if (!name) return Boolean(values.username || values.role) && !cells.some(isRemark);
  if (roleIn(values.role)) return true;
  return standsAlone(cells) ? !isRemark(name) : !cells.some(isSummary) && !name.endsWith(":");
}

const LAYOUT = {
  kind: "staff",
  headers: {
    ...NAME_HEADERS,
    fullName: [
      ...NAME_HEADERS.fullName,
      ...headed("personel adı soyadı, öğretmen adı soyadı, öğretmenin adı soyadı"),
    ],
    firstName: [
      ...NAME_HEADERS.firstName,
      ...headed("staff name, teacher name, personel adı, öğretmen adı, teacher, öğretmen"),
    ],
    username: headed("username, kullanıcı adı, login, user, kullanıcı"),
    role: headed("role, rol, rolü, yetki, görevi, görev, position, job title, unvan, unvanı"),
    studentNumber: headed("student number, student no, öğrenci no, öğrenci numarası, okul no"),
  },
  // A class list that is picked by mistake must not give every child an account.
  suffices: (has) => (has("fullName") || has("firstName")) && !has("studentNumber"),
  isRecord: isPerson,
};

function usernameIn(text) {
  if (!text) return null;
  const { username } = userSchema.shape;
  const parsed = username.safeParse(storable("username", text, username));
  if (!parsed.success) throw new Refusal("username_format");
  return parsed.data;
}

export default async function readStaff(upload) {
  const usernames = new Map();
  const table = tableRecords(await openUpload(upload, LAYOUT), LAYOUT);

  return interpretRecords(table, ({ place, values }) => {
    const displayName = storablePerson(values, userSchema.shape.displayName);
    const username = usernameIn(values.username);
    if (usernames.has(username)) {
      throw new Refusal("import_repeated", {
        field: "username",
        value: username,
        ...usernames.get(username),
      });
    }
    if (username) usernames.set(username, place);

    const role = roleIn(values.role);
    return [
      {
        row: { displayName, username, role: role ?? "teacher" },
        statesRole: role !== undefined,
        unknownRole: role ? "" : quoted(values.role ?? ""),
      },
    ];
  });
}
