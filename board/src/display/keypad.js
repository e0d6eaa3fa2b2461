const IDLE_MS = 30_000;
const PRESSED_MS = 150;

const EMPTY = { digits: "", isWrong: false, isChecking: false };

/**
 * What has been typed on the unlock keypad. Its keys are the digits, "open", "erase" and "close".
 * `checkCode` alone judges codes and limits guesses: the keypad only shows its answers.
 */
export function createKeypad({ now, checkCode, onChange }) {
  let entry = null;
  let pressedKey = null;
  let waitUntil = 0;
  let idleTimer;
  let pressedTimer;

  function update(next) {
    entry = next;
    onChange();
  }

  function close() {
    clearTimeout(idleTimer);
    clearTimeout(pressedTimer);
    if (entry) update(null);
  }

  function notePress(key) {
    clearTimeout(idleTimer);
    clearTimeout(pressedTimer);
    pressedKey = key;
    idleTimer = setTimeout(close, IDLE_MS).unref();
    pressedTimer = setTimeout(() => {
      pressedKey = null;
      onChange();
    }, PRESSED_MS).unref();
  }

  async function submit(digits) {
    const checking = { ...EMPTY, digits, isChecking: true };
    update(checking);
    try {
      const { accepted, waitSeconds } = await checkCode(digits);
      waitUntil = waitSeconds ? Number(now()) + waitSeconds * 1000 : 0;
      if (!accepted && entry === checking) update({ ...EMPTY, isWrong: true });
    } finally {
      if (entry === checking) close();
    }
  }

  async function press(key, codeLength) {
    if (key === "close") return close();
    if (entry?.isChecking) return;
    notePress(key);
    const typed = entry?.digits ?? "";
    if (key === "open") return update(entry ?? EMPTY);
    const digits = key === "erase" ? typed.slice(0, -1) : typed + key;
    return digits.length === codeLength ? submit(digits) : update({ ...EMPTY, digits });
  }

  /** Null while closed. It leaves the digits out, since a whole class can see the screen. */
  const appearance = () =>
    entry && { typedCount: entry.digits.length, isWrong: entry.isWrong, pressedKey, waitUntil };

  return { press, close, appearance };
}
