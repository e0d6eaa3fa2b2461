import { createChalkbell } from "@chalkbell/mobile/src/Chalkbell.js";
import { signInBrowser } from "@chalkbell/mobile/src/services/phone/sign-in-browser.js";
import AsyncStorage from "@react-native-async-storage/async-storage";
import axios from "axios";
import { registerRootComponent } from "expo";
import { maybeCompleteAuthSession } from "expo-web-browser";
import { standInCamera } from "./camera.js";
import { documents } from "./documents.js";
import { MomentPicker } from "./MomentPicker.js";

const serverUrl = process.env.EXPO_PUBLIC_API_URL ?? location.origin;
const doNothing = () => {};

function onReachability(listener) {
  const report = () => listener(navigator.onLine);
  addEventListener("offline", report);
  return () => removeEventListener("offline", report);
}

// The same screens as on a phone, with the browser standing in for the phone's own services.
const phone = {
  serverUrl,
  serverPins: [],
  http: axios.create(),
  onReachability,
  storage: AsyncStorage,
  secureStorage: AsyncStorage,
  signInBrowser,
  language: navigator.language.slice(0, 2),
  newId: () => crypto.randomUUID(),
  copyText: (text) => navigator.clipboard.writeText(text),
  documents,
  camera: standInCamera(serverUrl),
  haptics: { tick: doNothing, success: doNothing, warning: doNothing },
  MomentPicker,
};

// In the sign-in pop-up, this hands the redirect to the window that opened it.
const isSignInPopUp = maybeCompleteAuthSession().type === "success";

if (!isSignInPopUp) {
  registerRootComponent(createChalkbell({ routes: require.context("../../mobile/app"), phone }));
}
