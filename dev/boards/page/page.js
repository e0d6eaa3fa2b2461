/* global document, window */

const REFRESH_MS = 300;
const STATE_NAMES = { unlocked: "Unlocked", locked: "Locked", off: "Off" };

const notice = document.querySelector("#notice");
const cards = new Map();
let picturesFetched = 0;

function say(text) {
  notice.textContent = text;
  notice.hidden = !text;
}

async function send(path, body) {
  const headers = { "Content-Type": "application/json" };
  await fetch(path, { method: "POST", headers, body: JSON.stringify(body) });
  await refresh();
}

function addCard(id) {
  const card = document.querySelector("template").content.firstElementChild.cloneNode(true);
  card.querySelector("img").addEventListener("click", ({ offsetX, offsetY, target }) => {
    send(`${id}/tap`, { x: offsetX / target.clientWidth, y: offsetY / target.clientHeight });
  });
  card.querySelector("button").addEventListener("click", () => {
    send(`${id}/cable`, { isPluggedIn: !card.querySelector(".cable").hidden });
  });
  document.querySelector("main").append(card);
  cards.set(id, card);
  return card;
}

/** Drawing costs the backend time, so only screens that are in sight and have changed are fetched. */
function refreshPicture(image, { id, room, view }) {
  const { top, bottom } = image.getBoundingClientRect();
  const clockFace = view.locked && Math.floor(Date.now() / (view.exam ? 1000 : 60_000));
  const content = JSON.stringify([view, clockFace]);
  const isInSight = bottom > 0 && top < window.innerHeight;
  if (!isInSight || !image.complete || image.dataset.content === content) return;

  image.dataset.content = content;
  image.alt = `The screen in ${room}`;
  image.src = `${id}/screen.png?${(picturesFetched += 1)}`;
}

function showBoard(board) {
  const card = cards.get(board.id) ?? addCard(board.id);
  card.dataset.state = board.state;
  card.querySelector("h2").textContent = board.room;
  card.querySelector(".name").textContent = board.name;
  card.querySelector(".state").textContent = STATE_NAMES[board.state];
  card.querySelector(".cable").hidden = board.isPluggedIn;
  card.querySelector("button").textContent = board.isPluggedIn ? "Pull cable" : "Plug in";
  refreshPicture(card.querySelector("img"), board);
}

async function refresh() {
  try {
    const boards = await (await fetch("list")).json();
    boards.forEach(showBoard);
    say(boards.length === 0 ? "This database has no demo school, so no boards are running." : "");
  } catch {
    say("The dev server is not answering. Start it with npm run dev.");
  }
}

async function keepRefreshing() {
  await refresh();
  setTimeout(keepRefreshing, REFRESH_MS);
}

keepRefreshing();
