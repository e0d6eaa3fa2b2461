import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { createStore } from "zustand";
import { PATIENCE_MS, watchBacklog } from "../../src/services/backlog.js";

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

test.each([
  [PATIENCE_MS - 1, false],
  [PATIENCE_MS, true],
])("a draft sent after %i ms was called slow: %s", (waitMs, expected) => {
  const drafts = createStore(() => []);
  const photos = createStore(() => []);
  const states = [];
  watchBacklog(drafts, photos).backlog.subscribe((state) => states.push(state));

  drafts.setState([{ problem: null }], true);
  vi.advanceTimersByTime(waitMs);
  drafts.setState([], true);
  vi.runAllTimers();

  expect(states.some((state) => state.isSlow)).toBe(expected);
});
