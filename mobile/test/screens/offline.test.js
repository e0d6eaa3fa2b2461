import { expectShown, goTo, launch, openAs, restartOffline, screen, tap } from "../support/app.js";
import { phoneOf } from "../support/phone.js";
import { schoolForPlans, writePlan } from "../support/plans.js";
import { newSchool, server } from "../support/server.js";

describe("with no network", () => {
  test("a session that was never opened is shown, with the age of the copy", async () => {
    const { teacher, addRoom, addSession } = await newSchool();
    const session = await addSession({ roomIds: [(await addRoom({ name: "A101" })).id] });
    await restartOffline(await openAs(teacher), `/sessions/${session.id}`);

    await goTo(`/sessions/${session.id}`);

    await expectShown("A101");
    await expectShown(/^Offline · last updated /);
  });

  test("an ended licence still blocks the app", async () => {
    const phone = await phoneOf((await newSchool({ licenceExpires: "2020-08-31" })).teacher);
    server.setFault({ offline: true });

    await launch(phone);

    await expectShown("Licence inactive – contact your administrator");
  });
});

describe("signing out past the warning about an unsent plan", () => {
  async function signedOut() {
    const school = await schoolForPlans();
    await school.addPlan({ title: "Sent", date: school.dateAhead(1) });
    const { storage } = await openAs(school.teacher, "/plans");
    server.setFault({ status: 500, method: "POST", path: "/api/plans" });
    await writePlan("Unsent");
    await tap("Account");
    await tap("Sign out");
    await expectShown("1 change has not been sent");
    await tap("Sign out");
    await expectShown("Institution code");
    screen.unmount();
    server.setFault();
    return { ...school, storage };
  }

  test("leaves the next account nothing to see", async () => {
    const { addStaff, storage } = await signedOut();

    await openAs(await addStaff("teacher"), "/unsent", { storage });

    await expectShown("Everything has been sent");
    expect([...storage.rows.values()].join()).not.toContain('"Sent"');
  });

  test("keeps the plan, and sends it when its author is back", async () => {
    const { teacher, storage, expectOnServer } = await signedOut();

    await openAs(teacher, undefined, { storage });

    await expectOnServer([{ title: "Unsent" }, { title: "Sent" }]);
  });
});
