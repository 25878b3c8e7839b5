const { isFirebaseConfigured } = require('./firebase.config');

const UNLINKED = { platforms: { ios: null, android: null } };

// Linking Crashlytics adds an iOS build phase that fails without a Firebase services file.
module.exports = {
  dependencies: isFirebaseConfigured
    ? {}
    : { '@react-native-firebase/app': UNLINKED, '@react-native-firebase/crashlytics': UNLINKED },
};
