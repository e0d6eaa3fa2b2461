import AsyncStorage from "@react-native-async-storage/async-storage";
import axios from "axios";
import { setStringAsync } from "expo-clipboard";
import { randomUUID } from "expo-crypto";
import { getLocales } from "expo-localization";
import { serverPins, serverUrl } from "../../config/server.js";
import { camera } from "./camera.js";
import { documents } from "./documents.js";
import { haptics } from "./haptics.js";
import { keychain } from "./keychain.js";
import { MomentPicker } from "./MomentPicker.js";
import { reachability } from "./reachability.js";
import { signInBrowser } from "./sign-in-browser.js";

/** All that the app takes from the phone itself. Screens reach it with usePhone(). */
export const phoneServices = () => ({
  serverUrl: serverUrl(),
  serverPins: serverPins(),
  // React Native's XMLHttpRequest takes `{ uri, name, type }` form parts, and its fetch does not.
  http: axios.create({ adapter: "xhr" }),
  onReachability: reachability(serverUrl()),
  storage: AsyncStorage,
  secureStorage: keychain,
  signInBrowser,
  language: getLocales()[0].languageCode,
  newId: randomUUID,
  copyText: setStringAsync,
  documents,
  camera,
  haptics,
  MomentPicker,
});
