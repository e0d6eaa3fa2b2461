/**
 * Follows `takes` on a write whose service limits a teacher to their own records. Input that is
 * refused never reaches the service, so this makes its `check`, and 403 comes before 400.
 *
 * `check` takes the school and the path's id, or the part of the body that `schema` picks out.
 */
export const permissionFirst = (check, schema) => async (error, req, _res, next) => {
  const subject = schema ? schema.safeParse(req.body).data : req.params.id;
  const isForbiddenAlready = error.status === 403;
  if (subject && !isForbiddenAlready) await check(req.school, subject);
  next(error);
};
