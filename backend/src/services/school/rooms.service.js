import { isEqual, pick } from "es-toolkit";
import { flagSeating } from "../exams/rosters.service.js";
import { requireFreeName } from "./names.js";
import {
  deleteOrArchive,
  refuseIfAny,
  refuseIfBooked,
  refuseIfTimetabled,
} from "./removal.service.js";

const layoutOf = (room) => ({
  ...pick(room, ["rows", "cols"]),
  blocked: new Set(room.blockedSeats),
});

export const saveRoom = (school, draft, id) =>
  school.exclusively(async (school) => {
    const { rooms } = school.store;
    const before = id && (await rooms.getById(id));
    await requireFreeName(rooms, draft.name, id);
    if (!before) return rooms.insert(draft);

    const room = await rooms.update(id, draft);
    if (!isEqual(layoutOf(before), layoutOf(room))) {
      await flagSeating(school, { roomIds: id, endsAfter: school.now().toISOString() });
    }
    await school.store.wakeBoards();
    return room;
  });

export const removeRoom = (school, id) =>
  school.exclusively(async (school) => {
    await refuseIfBooked(school, { roomIds: id });
    await refuseIfTimetabled(school, { roomId: id });
    await refuseIfAny(school.store.devices, { roomId: id }, "room_has_boards");
    return deleteOrArchive(school.store.rooms, id);
  });
