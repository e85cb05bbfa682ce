const { existsSync } = require('node:fs');
const path = require('node:path');

const hasFirebaseConfig = existsSync(path.join(__dirname, 'ios/GoogleService-Info.plist'));

module.exports = {
  // The symbol upload phase of Crashlytics fails the iOS build when it has no configuration.
  dependencies: hasFirebaseConfig
    ? {}
    : { '@react-native-firebase/crashlytics': { platforms: { ios: { scriptPhases: [] } } } },
};
