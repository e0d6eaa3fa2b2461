import { boardReportSchema, newsQuery, pairingSchema } from "@chalkbell/shared/boards/protocol.js";
import express from "express";
import { bearerToken } from "../../middleware/identify.js";
import { takes } from "../../middleware/takes.js";
import { byAddress, throttle } from "../../middleware/throttle.js";
import { recordBoardReport } from "../../services/boards/board-reports.service.js";
import { admitBoard, redeemPairingCode } from "../../services/boards/pairing.service.js";
import { pollHolder } from "../../services/boards/polls.service.js";
import { apiRouter } from "../router.js";

/** What the agent on a board calls. */
export function agentRoutes(parts) {
  const router = apiRouter();
  const startPoll = pollHolder(parts);
  const readJson = express.json({ limit: "0.2mb" });
  const limitGuesses = throttle(parts, {
    name: "pairing-code",
    limit: 300,
    minutes: 15,
    key: byAddress,
    failuresOnly: true,
  });

  async function allowBoard(req, _res, next) {
    req.board = await admitBoard(parts, bearerToken(req));
    next();
  }

  router.post(
    "/board/pairing",
    limitGuesses,
    readJson,
    takes({ body: pairingSchema }),
    async (req, res) => {
      res.status(201).json(await redeemPairingCode(parts, req.input.body.code));
    },
  );

  router.get("/board/news", allowBoard, takes({ query: newsQuery }), async (req, res) => {
    // A board that has already hung up would have its commands marked as delivered.
    if (res.closed) return;
    const poll = startPoll(req.board, req.input.query.setup);
    res.once("close", poll.end);
    const news = await poll.news;
    // Otherwise the board would poll a stopping server again and again on this connection.
    if (parts.stopping.aborted) res.set("Connection", "close");
    res.json({ ...news, now: parts.now() });
  });

  router.post(
    "/board/reports",
    allowBoard,
    readJson,
    takes({ body: boardReportSchema }),
    async (req, res) => {
      await recordBoardReport(parts, req.board, req.input.body);
      res.status(201).json({ now: parts.now() });
    },
  );

  return router;
}
