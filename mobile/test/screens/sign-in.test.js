import { act, waitFor } from "@testing-library/react-native";
import { expectGone, expectShown, fill, launch, openAs, screen, tap } from "../support/app.js";
import { moveTo } from "../support/native-events.js";
import { newPhone, phoneOf } from "../support/phone.js";
import { givePassword, newSchool, PASSWORD, server } from "../support/server.js";

async function atSignIn(standIns) {
  const school = await newSchool();
  await givePassword(school, school.teacher);
  const phone = await newPhone(standIns);
  phone.signInBrowser.login = { username: "teacher", password: PASSWORD };
  await launch(phone);
  await fill("Institution code", school.institution.code.toLowerCase());
  return phone;
}

/** Signs in on the server's page, but lets the browser close without passing the redirect on. */
async function redirectHeldBack(phone) {
  const held = new Promise((resolve) => {
    phone.signInBrowser.visit = async (submitForm) => resolve(await submitForm());
  });
  await tap("Sign in");
  return act(() => held);
}

test("a mistyped institution code is named before the browser opens", async () => {
  await atSignIn();

  await fill("Institution code", "nowhere");
  await tap("Sign in");

  await expectShown("No institution has this code");
});

test("an unreachable server offers a retry, which signs in", async () => {
  await atSignIn();
  server.setFault({ offline: true });
  await tap("Sign in");
  await expectShown("Cannot reach server");
  server.setFault();

  await tap("Retry");

  await expectShown("No exams scheduled");
});

test("a refused sign-in shows the error on the sign-in screen", async () => {
  const phone = await atSignIn();
  phone.signInBrowser.visit = async (submitForm) =>
    (await submitForm()).replace(/code=\w+/, "error=access_denied");

  await tap("Sign in");

  await expectShown("Sign-in was refused. Try again.");
});

test("sign-in finishes when the app was killed while the browser was open", async () => {
  const phone = await atSignIn();
  const redirect = await redirectHeldBack(phone);
  screen.unmount();
  await launch(phone);

  await act(() => phone.signInBrowser.deliverLink(redirect));

  await expectShown("No exams scheduled");
});

test("a Turkish phone starts in Turkish", async () => {
  await launch(await newPhone({ language: "tr" }));

  await expectShown("Kurum kodu");
});

test("a sign-in that the server has ended leads back to the sign-in screen", async () => {
  const { admin, teacher } = await newSchool();
  const phone = await phoneOf(teacher);
  await admin.post(`/users/${teacher.id}/password-reset`);

  await launch(phone);

  await expectShown("You were signed out. Sign in again.");
});

test("a question that names someone does not outlive the sign-in", async () => {
  const { admin, addStudent } = await newSchool();
  const { id } = await addStudent({ fullName: "Ada Kaya" });
  await openAs(admin, `/manage/students/${id}`);
  await tap("Remove");
  await expectShown("Delete Ada Kaya?");
  await moveTo("background");
  server.setFault({ status: 401 });

  await moveTo("active");

  await screen.findByText("Institution code", { includeHiddenElements: true });
  await expectGone(/Ada Kaya/);
});

test("signing out ends the sign-in on the server", async () => {
  await openAs((await newSchool()).teacher);

  await tap("Account");
  await tap("Sign out");

  await waitFor(() => expect(server.requests).toContain("POST /oauth/revoke"));
});

test("a user changes their own password", async () => {
  const school = await newSchool();
  await givePassword(school, school.teacher);
  await openAs(school.teacher, "/account/password");

  await fill("Current password", PASSWORD);
  await fill("New password", "a longer password");
  await fill("New password again", "a longer password");
  await tap("Save");

  await expectShown("Password changed");
});
