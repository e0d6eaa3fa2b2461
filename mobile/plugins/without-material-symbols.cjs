const { withAppBuildGradle } = require("expo/config-plugins");

// React Native's bundle task copies each asset into its resourcesDir, from which Android packs them.
const DELETE_FONT = `
tasks.matching { it.name ==~ /createBundle.+JsAndAssets/ }.configureEach { task ->
    task.doLast {
        task.resourcesDir.asFileTree.matching { include "raw/*materialsymbols*.ttf" }*.delete()
    }
}
`;

/** expo-router brings this 1 MB font to Android for native tabs' icons alone, and the app has none. */
module.exports = function withoutMaterialSymbols(config) {
  return withAppBuildGradle(config, (mod) => {
    if (!mod.modResults.contents.includes(DELETE_FONT)) mod.modResults.contents += DELETE_FONT;
    return mod;
  });
};
