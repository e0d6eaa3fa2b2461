import Constants from "expo-constants";

/** Set from API_URL when the app is built. */
export const serverUrl = () => Constants.expoConfig.extra.apiUrl;

/** Set from API_PINS, and empty in development. A board is paired with the same pins. */
export const serverPins = () => Constants.expoConfig.extra.apiPins;
