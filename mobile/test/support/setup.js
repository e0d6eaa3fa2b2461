// Mocks the native halves of linking, gestures and animation.
import "expo-router/testing-library";
import { configure } from "@testing-library/react-native";

jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));

// Screens wait on real HTTP requests. A passing test never waits this long.
configure({ asyncUtilTimeout: 30_000 });
