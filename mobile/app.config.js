const BRAND = "#2563EB";

export default {
  name: "Chalkbell",
  slug: "chalkbell",
  version: "0.1.0",
  scheme: "chalkbell",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "light",
  icon: "./assets/icon.png",
  ios: { bundleIdentifier: "app.chalkbell", supportsTablet: true },
  android: {
    package: "app.chalkbell",
    adaptiveIcon: {
      backgroundColor: BRAND,
      foregroundImage: "./assets/mark.png",
      monochromeImage: "./assets/mark.png",
    },
  },
  plugins: [
    ["expo-router", { sitemap: false }],
    ["expo-splash-screen", { image: "./assets/mark.png", imageWidth: 220, backgroundColor: BRAND }],
  ],
  extra: { apiUrl: process.env.API_URL },
};
