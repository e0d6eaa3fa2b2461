import { availableParallelism } from "node:os";

const project = (platform, testMatch) => ({
  preset: `jest-expo/${platform}`,
  rootDir: import.meta.dirname,
  testMatch: [testMatch],
  testEnvironment: "<rootDir>/test/support/environment.cjs",
  setupFilesAfterEnv: ["<rootDir>/test/support/setup.js"],
  resolver: "react-native-worklets/jest/resolver",
});

export default {
  // On a first run every worker compiles React Native for itself, so more are no quicker.
  maxWorkers: Math.min(4, availableParallelism()),
  testTimeout: 120_000,
  // Each file loads the whole app, so only the acceptance checks run under both presets.
  projects: [
    project("android", "<rootDir>/test/{acceptance,screens}/*.test.js"),
    project("ios", "<rootDir>/test/acceptance/*.test.js"),
  ],
};
