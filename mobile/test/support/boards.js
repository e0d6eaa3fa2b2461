import { instantAfter, MINUTE_MS } from "@chalkbell/shared/time.js";
import { waitFor } from "@testing-library/react-native";
import { newSchool, server } from "./server.js";

const running = [];

afterEach(() => Promise.all(running.splice(0).map((board) => board.stop())));

const fiveMinutesAgo = () => instantAfter(new Date(), -5 * MINUTE_MS);

/** A school whose room B has a board: the real agent, on a stand-in display and power switch. */
export async function schoolWithBoard(standIns) {
  const { startTestBoard } = await importInNode("@chalkbell/dev/boards/stand-in-board.js");
  const school = await newSchool();

  async function addBoard(roomName, ownStandIns) {
    const { id: roomId } = await school.addRoom({ name: roomName });
    const board = await startTestBoard(server, school, { roomId, ...ownStandIns });
    running.push(board);
    return board;
  }

  const board = await addBoard("B", standIns);
  const { id, roomId } = board.device;

  return {
    ...school,
    board,
    boardScreen: `/device/${id}`,
    addBoard,
    sentCommands: async () => (await school.admin.get(`/devices/${id}/commands`)).body.items,

    /** Leaves the board running with no network, last seen five minutes ago. */
    async cutOff() {
      await board.switchOff();
      board.network.unplug();
      await board.switchOn();
      await school.store.devices.patch({ id }, { lastSeen: fiveMinutesAgo() });
    },

    async bringBack() {
      await board.switchOff();
      board.network.plugIn();
      await board.switchOn();
    },

    /** Starts a session in room B, which the teacher supervises. */
    startSession: (fields) =>
      school.addSession({
        roomIds: [roomId],
        supervisorIds: [school.teacher.id],
        start: fiveMinutesAgo(),
        ...fields,
      }),
  };
}

export const expectLocked = (board, isLocked) =>
  waitFor(() => expect(board.display.isLocked()).toBe(isLocked));
