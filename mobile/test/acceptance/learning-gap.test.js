import { expectShown, openAs, screen, tap } from "../support/app.js";
import { reportedSchool } from "../support/reported-school.js";

test("acceptance check 5: under a threshold of 50, an outcome at 40% is in the gap list", async () => {
  // Inequalities earn 4 of 10 answers. Sets earn 5 of 10, which is not below the threshold.
  const { teacher } = await reportedSchool({ sheets: ["AAABBAAAAA", "ABBBBBBBBB"] });
  await openAs(teacher);

  await tap("Reports");

  await expectShown("Learning gaps, below 50%");
  await expectShown("Solves inequalities");
  await expectShown("9A · M.1 · 40%");
  expect(screen.queryByText("Uses sets")).toBeNull();
});
