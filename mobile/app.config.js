import { releaseServer } from "./plugins/release-server.cjs";

const BRAND = "#2563EB";

if (!process.env.API_URL) {
  throw new Error("Set API_URL to the backend's address, or start the app with `npm run dev`.");
}
const server = { apiUrl: new URL(process.env.API_URL).origin, apiPins: process.env.API_PINS };

const config = {
  name: "Chalkbell",
  slug: "chalkbell",
  version: "0.2.0",
  scheme: "chalkbell",
  platforms: ["ios", "android"],
  orientation: "portrait",
  icon: "./assets/icon.png",
  ios: { bundleIdentifier: "app.chalkbell", supportsTablet: true, userInterfaceStyle: "light" },
  android: {
    package: "app.chalkbell",
    // The cache and drafts hold children's names and marks.
    allowBackup: false,
    predictiveBackGestureEnabled: false,
    adaptiveIcon: {
      backgroundColor: BRAND,
      foregroundImage: "./assets/mark.png",
      monochromeImage: "./assets/mark.png",
    },
    blockedPermissions: [
      "android.permission.ACCESS_WIFI_STATE",
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
      // expo-secure-store links a library that asks for these two.
      "android.permission.USE_BIOMETRIC",
      "android.permission.USE_FINGERPRINT",
    ],
  },
  locales: {
    tr: {
      ios: {
        NSCameraUsageDescription: "Chalkbell, cevap kâğıtlarını okumak için kamerayı kullanır.",
        NSPhotoLibraryUsageDescription: "Chalkbell, seçtiğiniz cevap kâğıdı fotoğraflarını okur.",
      },
    },
  },
  plugins: [
    ["expo-router", { sitemap: false }],
    ["expo-splash-screen", { image: "./assets/mark.png", imageWidth: 220, backgroundColor: BRAND }],
    ["expo-localization", { supportedLocales: ["en", "tr"] }],
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-image-picker",
      {
        cameraPermission: "Chalkbell uses the camera to read answer sheets.",
        photosPermission: "Chalkbell reads the photos of answer sheets that you choose.",
        microphonePermission: false,
      },
    ],
    "./plugins/with-old-android-camera.cjs",
    "./plugins/without-ios-backup.cjs",
    "./plugins/without-material-symbols.cjs",
    ["./plugins/with-pinned-server.cjs", server],
  ],
  extra: { apiUrl: server.apiUrl, apiPins: server.apiPins?.match(/[^,\s]+/g) ?? [] },
};

// A function, since `expo export` loads this file before it sets NODE_ENV, and only calls it again.
export default function appConfig() {
  // The plugin checks this when it writes a native project. A bundle can also be made on its own.
  if (process.env.NODE_ENV === "production") releaseServer(server);
  return config;
}
