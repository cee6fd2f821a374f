const { withAppDelegate } = require('expo/config-plugins');

const anchor = 'let delegate = ReactNativeDelegate()';
const configureCall = 'FirebaseApp.configure()';

/** Starts Firebase on iOS. Firebase's own plugin finds no insertion point in SDK 58's template. */
module.exports = function withFirebaseStartup(config) {
  return withAppDelegate(config, (modConfig) => {
    const { contents } = modConfig.modResults;
    if (contents.includes(configureCall)) return modConfig;
    if (!contents.includes(anchor)) {
      throw new Error(`Cannot insert ${configureCall}: AppDelegate does not contain "${anchor}"`);
    }
    modConfig.modResults.contents = contents.replace(anchor, `${configureCall}\n    ${anchor}`);
    return modConfig;
  });
};
