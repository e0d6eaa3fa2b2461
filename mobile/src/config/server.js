import Constants from "expo-constants";

/** Set from API_URL when the app is built. */
export const serverUrl = () => Constants.expoConfig.extra.apiUrl;
