const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Paper's optional require of this icon set would add a 1.3 MB font. The theme gives it Ionicons.
const unusedIconSet = /@expo[\\/]vector-icons[\\/]MaterialCommunityIcons\.js$/;
config.resolver.blockList = [config.resolver.blockList, unusedIconSet].flat();

module.exports = config;
