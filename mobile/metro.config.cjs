const { getDefaultConfig } = require("expo/metro-config");

// Paper takes this 1.3 MB font only if it can find it. The app hands it Ionicons instead.
const PAPER_ICONS = /vector-icons[\\/]MaterialCommunityIcons\.js$/;

const config = getDefaultConfig(__dirname);
config.resolver.blockList = [...config.resolver.blockList, PAPER_ICONS];

module.exports = config;
