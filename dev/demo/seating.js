import { seatSessions } from "../support/seat-sessions.js";

// This afternoon's exam and one of next week's are left for the developer to seat.
const UNSEATED = ["Biology 10, exam 2", "English 10 and 12, exam 1"];

export async function addSeating(school) {
  for (const session of await school.store.sessions.all()) {
    if (!UNSEATED.includes(session.examTitle)) await seatSessions(school, [session.id]);
  }
}
