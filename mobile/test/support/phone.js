import { randomUUID } from "node:crypto";
import { TextInput } from "react-native";
import { standInCamera } from "./camera.js";
import { memoryStorage } from "./memory-storage.js";
import { server } from "./server.js";
import { standInBrowser } from "./sign-in-browser.js";

const MomentPicker = ({ onPick }) => <TextInput aria-label="Picker" onChangeText={onPick} />;

/** Stand-ins for a phone's services. Its storage outlives the app, as a real phone's does. */
export async function newPhone(standIns) {
  const { default: axios } = await importInNode("axios");
  // jest-expo stubs the phone's own networking, so requests go through Node's.
  const http = axios.create({ adapter: "http", proxy: false });

  return {
    serverUrl: server.url,
    serverPins: [],
    http,
    onReachability: () => () => {},
    storage: memoryStorage(),
    secureStorage: memoryStorage(),
    signInBrowser: standInBrowser(http),
    language: "en",
    newId: randomUUID,
    copyText: jest.fn(),
    documents: {
      sharePdf: jest.fn(),
      shareFile: jest.fn(),
      pickFile: jest.fn(),
      forgetShared: jest.fn(),
    },
    camera: standInCamera(),
    haptics: { tick: jest.fn(), success: jest.fn(), warning: jest.fn() },
    MomentPicker,
    ...standIns,
  };
}

/** A phone on which this user signed in some time ago. */
export async function phoneOf(user, standIns) {
  const { startSignIn } = await importInNode("@chalkbell/backend/auth/sign-ins.js");
  const phone = await newPhone(standIns);
  await phone.secureStorage.setItem(
    "tokens",
    JSON.stringify(await startSignIn(server.parts, user)),
  );
  await phone.storage.setItem("profile", (await user.get("/me")).text);
  return phone;
}
