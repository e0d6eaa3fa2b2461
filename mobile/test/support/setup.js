// Mocks the native halves of linking, gestures and animation.
import "expo-router/testing-library";
import { configure } from "@testing-library/react-native";

jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));

// Screens wait on real HTTP requests. A passing test never waits this long.
configure({ asyncUtilTimeout: 30_000 });

// The app runs on real timers and a real server here, so it also updates between a test's steps.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
