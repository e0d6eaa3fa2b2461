import { availableParallelism } from "node:os";
import { defineConfig } from "vitest/config";

const project = (name, options) => ({
  test: { name, testTimeout: 60_000, hookTimeout: 60_000, ...options },
});

const API_TESTS = "backend/test/api/**/*.test.js";
// Each file gets its own backend and database, so files can share the loaded modules.
const WITH_BACKEND = { setupFiles: ["backend/test/support/setup.js"], isolate: false };

export default defineConfig({
  test: {
    // More could use up PostgreSQL's usual 100 connections.
    maxWorkers: Math.min(4, availableParallelism()),
    projects: [
      project("unit", {
        include: [
          "{shared,board}/test/**/*.test.js",
          "{backend,dev,mobile}/test/unit/**/*.test.js",
        ],
        exclude: ["board/test/x11/**"],
      }),
      project("postgres", {
        include: [API_TESTS, "backend/test/postgres/**/*.test.js"],
        globalSetup: "backend/test/support/template-database.js",
        provide: { store: "postgres" },
        ...WITH_BACKEND,
      }),
      project("memory", { include: [API_TESTS], provide: { store: "memory" }, ...WITH_BACKEND }),
      project("browser", {
        include: ["dev/test/browser/**/*.test.js"],
        testTimeout: 180_000,
        hookTimeout: 180_000,
      }),
    ],
  },
});
