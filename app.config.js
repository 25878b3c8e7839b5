const { isFirebaseConfigured, servicesFiles } = require('./firebase.config');

// Firebase comes from CocoaPods, which needs frameworks. With Swift Package Manager, the Crashlytics build phase of
// react-native-firebase 26.4 fails, because it looks for the services file outside the directory that prebuild uses.
const FIREBASE_PLUGINS = [
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
  ['expo-build-properties', { ios: { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] } }],
];

/** Adds Crashlytics to app.json when there is a Firebase services file. Its config plugins fail without one. */
module.exports = function addCrashlytics({ config }) {
  if (!isFirebaseConfigured) return config;
  return {
    ...config,
    ios: { ...config.ios, googleServicesFile: servicesFiles.ios },
    android: { ...config.android, googleServicesFile: servicesFiles.android },
    plugins: [...config.plugins, ...FIREBASE_PLUGINS],
    extra: { ...config.extra, isFirebaseConfigured },
  };
};
