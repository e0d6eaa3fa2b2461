import { waitFor } from "@testing-library/react-native";
import { ScrollView, View } from "react-native";
import { choose, expectShown, fill, openAs, tap } from "../support/app.js";
import { newSchool } from "../support/server.js";

async function schoolWithFrontBoard() {
  const school = await newSchool();
  const room = await school.addRoom({ name: "A101" });
  await school.admin.post("/devices", { name: "Front board", roomId: room.id });
  return school;
}

test("saving scrolls to a choice that is missing", async () => {
  const { manager } = await newSchool();
  await openAs(manager, "/exams/new");
  await fill("Title", "Physics");
  View.prototype.measureLayout.mockImplementationOnce((_content, report) => report(0, 916));

  await tap("Save");

  await waitFor(() => expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 900 }));
});

test("an error on a field that is no longer shown does not stop the form", async () => {
  const { manager } = await schoolWithFrontBoard();
  await openAs(manager, "/message");
  await fill("Text", "Five minutes left");
  await tap("Boards");
  await tap("Rooms");

  await tap("Send");

  await expectShown("Check the fields marked in red.");
});

test("a room's second board needs a name of its own", async () => {
  const { admin } = await schoolWithFrontBoard();
  await openAs(admin, "/manage/devices/new");
  await choose("Room", "A101");

  await tap("Save");

  await expectShown("Another board in this room has this name");
});
