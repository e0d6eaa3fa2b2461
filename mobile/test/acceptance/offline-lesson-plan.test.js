import { expectGone, expectShown, openAs, restartOffline, screen, tap } from "../support/app.js";
import { schoolForPlans, writePlan } from "../support/plans.js";
import { server } from "../support/server.js";

test("acceptance check 10: a plan saved with no network syncs, and appears on a second device", async () => {
  const { teacher } = await schoolForPlans();
  await restartOffline(await openAs(teacher), "/reports");
  await tap("Plans");

  await writePlan("Inequalities");
  await expectShown("Waiting");
  await expectShown("1 change waiting to sync");

  server.setFault();
  await expectGone("Waiting");

  screen.unmount();
  await openAs(teacher, "/plans");
  await expectShown("Inequalities");
});
