import { parseOrRefuse } from "@chalkbell/shared/schemas/problems.js";
import { seriesNames } from "@chalkbell/shared/schemas/room-series.js";
import { roomSchema } from "@chalkbell/shared/schemas/school.js";
import { hasSameLayout } from "@chalkbell/shared/seating.js";
import { requireFreeName } from "../records.js";
import { flagSeating } from "../seating/attention.service.js";
import {
  deleteOrArchive,
  refuseIfAny,
  refuseIfBooked,
  refuseIfTimetabled,
} from "./removal.service.js";

export const saveRoom = (school, draft, id) =>
  school.exclusively(async (school) => {
    const { rooms } = school.store;
    const before = id && (await rooms.getById(id));
    await requireFreeName(rooms, draft.name, id);
    if (!before) return rooms.insert(draft);

    const room = await rooms.update(id, draft);
    if (!hasSameLayout(before, room)) {
      await flagSeating(school, { roomIds: id, endsAfter: school.now().toISOString() });
    }
    await school.store.wakeBoards();
    return room;
  });

/** Adds all of the rooms, or none. */
export const addRoomSeries = (school, series) =>
  school.exclusively(async (school) => {
    const rooms = [];
    for (const name of seriesNames(series)) {
      // Numbering can take a name past its longest length.
      rooms.push(await saveRoom(school, parseOrRefuse(roomSchema, { ...series, name })));
    }
    return rooms;
  });

export const removeRoom = (school, id) =>
  school.exclusively(async (school) => {
    await refuseIfBooked(school, { roomIds: id });
    await refuseIfTimetabled(school, { roomId: id });
    await refuseIfAny(school.store.devices, { roomId: id }, "room_has_boards");
    return deleteOrArchive(school.store.rooms, id);
  });
