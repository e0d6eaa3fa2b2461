import { newSchool, okBody } from "./backend.js";

/** Tomorrow's session of two classes in two rooms, which the school's teacher supervises. */
export async function unseatedSession({ classSize = 6, layout, ...institution } = {}) {
  const school = await newSchool(institution);
  const { manager, teacher } = school;
  const addRoom = (name) => school.addRoom({ name, rows: 3, cols: 4, ...layout });
  const addClass = (name) => school.addClass({ name, students: classSize });
  const rooms = [await addRoom("A101"), await addRoom("A102")];
  const classes = [await addClass("9/A"), await addClass("11/B")];
  const session = await school.addSession({
    roomIds: rooms.map(({ id }) => id),
    classIds: classes.map(({ id }) => id),
    supervisorIds: [teacher.id],
    duties: [{ supervisorId: teacher.id, roomId: rooms[0].id }],
  });
  const path = `/sessions/${session.id}`;

  const propose = (draft) => okBody(manager.post(`${path}/seating/auto`, draft));
  const save = ({ version, seats }) => manager.put(`${path}/seating`, { version, seats });

  return {
    ...school,
    rooms,
    classes,
    session,
    path,
    propose,
    save,
    read: () => okBody(manager.get(`${path}/seating`)),
    seatEveryone: async () => okBody(save(await propose())),
    changeSession: async (changes) =>
      okBody(manager.put(path, { ...(await okBody(manager.get(path))), ...changes })),
  };
}

export async function seatedSession(options) {
  const school = await unseatedSession(options);
  return { ...school, plan: await school.seatEveryone() };
}
