import { Refusal } from "@chalkbell/shared/errors/index.js";
import { MAX_PASSWORDS_AT_ONCE } from "@chalkbell/shared/schemas/imports.js";
import { pick, range, Semaphore, union } from "es-toolkit";
import { noteAt } from "../../import/entries.js";
import { prepareTemporaryPassword } from "../accounts/passwords.service.js";
import { canSignIn, insertAccounts } from "../accounts/users.service.js";
import { effectOn, pendingWrites } from "./changes.js";
import { readInWorker } from "./reading.js";
import { matchStaff, personKey, usernameMaker } from "./staff-matching.js";

// Node has four threads for hashing, compression and files. All imports together get two.
const hashing = new Semaphore(2);

async function preparePasswordInTurn(now) {
  await hashing.acquire();
  return prepareTemporaryPassword(now).finally(() => hashing.release());
}

/**
 * e-Okul lists an administrator by their job, so only a row with their username demotes one.
 * `remainingAdmin` is the importing administrator, whom no row demotes.
 */
function roleAfter({ row, user, statesRole, isCertain }, remainingAdmin) {
  if (!statesRole || !isCertain) return user.role;
  if (user.role !== "admin" || user.archived) return row.role;
  return row.username && remainingAdmin && user !== remainingAdmin ? row.role : "admin";
}

async function withTemporaryPasswords({ store, user: actor }, users) {
  const waitingIds = new Set((await store.passwords.allTemporary()).map(({ userId }) => userId));
  return users.filter(({ id, active }) => active && id !== actor.id && waitingIds.has(id));
}

async function planStaff(school, entries, { renewPasswords, renewUsernames }) {
  const users = await school.store.users.all();
  const remainingAdmin = users.find(
    (user) => user.id === school.user.id && user.role === "admin" && canSignIn(user),
  );
  const everyone = [...users, ...entries.map((entry) => entry.row)];
  const makeUsername = usernameMaker(everyone.map((person) => person.username));
  const names = new Set(users.filter((user) => !user.archived).map(personKey));
  const writes = pendingWrites(school.store.users);
  const newcomers = [];
  const known = [];
  const warnings = [];

  function add({ place, row }) {
    const draft = { ...row, username: row.username ?? makeUsername(row.displayName) };
    if (names.has(personKey(row)))
      warnings.push(noteAt(place, "import_namesake", { name: row.displayName }));
    names.add(personKey(row));
    newcomers.push(draft);
    return { action: "added", ...pick(draft, ["username", "role"]) };
  }

  function revise(match) {
    const { place, row, user } = match;
    // A row that was matched by its name has nothing to teach about that name.
    const { displayName } = row.username ? row : user;
    const role = roleAfter(match, remainingAdmin);
    if (match.statesRole && role === "admin" && row.role !== "admin") {
      warnings.push(noteAt(place, "import_stays_admin", { name: displayName }));
    }
    const effect = effectOn(user, pick(user, ["displayName", "role"]), { displayName, role });
    if (effect.action !== "unchanged") writes.update(user, { displayName, role, archived: false });
    known.push({ ...user, displayName, role });
    return { ...effect, username: user.username, role };
  }

  const effects = matchStaff(entries, users).map((match) => {
    const { place, unknownRole } = match;
    if (unknownRole) warnings.push(noteAt(place, "import_unknown_role", { value: unknownRole }));
    return match.user ? revise(match) : add(match);
  });

  const waiting = await withTemporaryPasswords(school, known);
  // The row may be a namesake's, so the password of someone who left must not work again.
  const restored = known.filter((user) => user.archived);
  const named = new Set(renewUsernames);
  const wantsNewSlip = (user) => renewPasswords || named.has(user.username);
  const renewed = union(restored, waiting.filter(wantsNewSlip));
  const passwordCount = newcomers.length + renewed.length;
  if (passwordCount > MAX_PASSWORDS_AT_ONCE) {
    throw new Refusal("import_too_many_accounts", { limit: MAX_PASSWORDS_AT_ONCE });
  }
  const report = { effects, warnings, awaitingSignIn: waiting.length, accounts: [] };
  return { report, writes, newcomers, renewed, passwordCount };
}

async function writeStaff(school, { writes, newcomers, renewed }, passwords) {
  await writes.write();
  const added = await insertAccounts(
    school,
    newcomers.map((draft, index) => ({ draft, password: passwords[index] })),
  );
  await school.store.passwords.replace(
    renewed.map((user, index) => ({ userId: user.id, ...passwords[added.length + index].stored })),
  );
  return [...added, ...renewed].map((user, index) => ({
    ...pick(user, ["id", "displayName", "username", "role"]),
    temporaryPassword: passwords[index].temporaryPassword,
  }));
}

export async function importStaff(school, upload, { apply, ...choices }) {
  const reading = await readInWorker(school, "staff", upload);
  const preview = await planStaff(school, reading.entries, choices);
  if (!apply) return { reading, report: preview.report };

  const passwords = await Promise.all(
    range(preview.passwordCount).map(() => preparePasswordInTurn(school.now())),
  );
  return school.exclusively(async (school) => {
    const plan = await planStaff(school, reading.entries, choices);
    if (plan.passwordCount > passwords.length) throw new Refusal("import_staff_changed");
    const accounts = await writeStaff(school, plan, passwords);
    return { reading, report: { ...plan.report, accounts } };
  });
}
