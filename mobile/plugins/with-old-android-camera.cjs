const { withAndroidManifest } = require("expo/config-plugins");

const ANDROID_9 = "28";

/** expo-image-picker will not open the camera without storage access up to Android 9. Later ones are never asked. */
module.exports = function withOldAndroidCamera(config) {
  return withAndroidManifest(config, (mod) => {
    const permission = mod.modResults.manifest["uses-permission"].find(
      ({ $ }) => $["android:name"] === "android.permission.WRITE_EXTERNAL_STORAGE",
    );
    permission.$["android:maxSdkVersion"] = ANDROID_9;
    return mod;
  });
};
