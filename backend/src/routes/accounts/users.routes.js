import { userQuery, userSchema } from "@chalkbell/shared/schemas/accounts.js";
import { allow } from "../../middleware/allow.js";
import { resetPassword } from "../../services/accounts/passwords.service.js";
import {
  addUser,
  editUser,
  getUser,
  listUsers,
  removeUser,
} from "../../services/accounts/users.service.js";
import { keptRecordRoutes } from "../kept-records.js";

export const router = keptRecordRoutes({
  records: "users",
  schema: userSchema,
  query: userQuery,
  list: listUsers,
  get: getUser,
  add: addUser,
  save: editUser,
  remove: removeUser,
});

router.post("/users/:id/password-reset", allow("school.write"), async (req, res) => {
  res.json(await resetPassword(req.school, req.params.id));
});
