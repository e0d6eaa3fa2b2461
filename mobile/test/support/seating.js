import { newSchool } from "./server.js";

/** Ada and Berk sit in A101 and Can in A102, which the teacher supervises. Each room is 1x3. */
export async function seatedSession({ isSeated = true } = {}) {
  const school = await newSchool();
  const { manager, teacher, addRoom, addClass, addStudent, addSession } = school;
  const first = await addRoom({ name: "A101", rows: 1, cols: 3 });
  const second = await addRoom({ name: "A102", rows: 1, cols: 3 });
  const { id: classId } = await addClass({ name: "9A" });
  const enrol = (fullName) => addStudent({ classId, fullName });
  const [ada, berk, can] = await Promise.all(["Ada Kaya", "Berk Uçar", "Can Öz"].map(enrol));
  const session = await addSession({
    classIds: [classId],
    roomIds: [first.id, second.id],
    supervisorIds: [teacher.id],
    duties: [{ roomId: second.id, supervisorId: teacher.id }],
  });
  const path = `/sessions/${session.id}`;

  const savedPlan = async () => (await manager.get(`${path}/seating`)).body;
  const savedSeatOf = async ({ id }) =>
    (await savedPlan()).seats.find((seat) => seat.studentId === id);
  const savedAttendance = async () =>
    (await savedPlan()).students.map((student) => student.attendance);
  const seats = [
    { roomId: first.id, row: 1, col: 1, studentId: ada.id },
    { roomId: first.id, row: 1, col: 3, studentId: berk.id },
    { roomId: second.id, row: 1, col: 1, studentId: can.id },
  ];
  const saveSeats = (version) => manager.put(`${path}/seating`, { version, seats }).expect(200);
  if (isSeated) await saveSeats(0);

  return { ...school, path, second, ada, enrol, saveSeats, savedSeatOf, savedAttendance };
}

export const seatOf = (name) => new RegExp(`^Row \\d+, column \\d+: ${name}`);
