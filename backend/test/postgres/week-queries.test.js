import { range } from "es-toolkit";
import pg from "pg";
import { expect, test, vi } from "vitest";
import { newSchool, okBody } from "../support/backend.js";

async function queriesToSaveWeekOf(sessionCount) {
  const { manager, teacher, addClass, sessionDraft, at } = await newSchool();
  const classIds = [(await addClass({ students: 5 })).id];
  const sessions = await Promise.all(
    range(1, sessionCount + 1).map((inDays) =>
      sessionDraft({ classIds, supervisorIds: [teacher.id], start: at("09:00", { inDays }) }),
    ),
  );

  const query = vi.spyOn(pg.Client.prototype, "query");
  await okBody(manager.post("/exam-weeks", { sessions }));
  const count = query.mock.calls.length;
  query.mockRestore();
  return count;
}

test("a week of twenty sessions is saved in as many queries as a week of one", async () => {
  const forOne = await queriesToSaveWeekOf(1);

  expect(forOne).toBeGreaterThan(0);
  expect(await queriesToSaveWeekOf(20)).toBe(forOne);
});
