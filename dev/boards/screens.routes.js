import { createRequire } from "node:module";
import path from "node:path";
import express from "express";

const FONTS = path.dirname(
  createRequire(import.meta.url).resolve("@expo-google-fonts/inter/package.json"),
);

function screenState(board) {
  if (!board.isOn()) return "off";
  return board.display.isLocked() ? "locked" : "unlocked";
}

const describe = (board) => ({
  id: board.device.id,
  name: board.device.name,
  room: board.device.roomName,
  state: screenState(board),
  isPluggedIn: board.network.isPluggedIn(),
  // With the time, this tells the page when a picture is worth fetching again.
  view: board.display.view(),
});

/** The page that shows the stand-in boards' screens, and passes clicks on to them. */
export function screenRoutes(boards) {
  const router = express.Router();

  router.use((_req, res, next) => {
    res.set("Content-Security-Policy", "default-src 'self'; img-src 'self' data:");
    next();
  });
  router.use(express.static(path.join(import.meta.dirname, "page")), express.json());
  router.use("/fonts", express.static(FONTS));

  router.param("id", (req, res, next, id) => {
    req.board = boards.find(({ device }) => device.id === id);
    if (req.board) next();
    else res.sendStatus(404);
  });

  router.get("/list", (_req, res) => {
    res.json(boards.map(describe));
  });

  router.get("/:id/screen.png", (req, res) => {
    res.set("Cache-Control", "no-store").type("png").send(req.board.display.picture());
  });

  router.post("/:id/tap", (req, res) => {
    req.board.display.tap(req.body.x, req.body.y);
    res.sendStatus(204);
  });

  router.post("/:id/cable", ({ board: { network }, body }, res) => {
    if (body.isPluggedIn) network.plugIn();
    else network.unplug();
    res.sendStatus(204);
  });

  return router;
}
