const { existsSync } = require('node:fs');

const IOS_SERVICES_FILE = process.env.GOOGLE_SERVICES_PLIST ?? './GoogleService-Info.plist';
const ANDROID_SERVICES_FILE = process.env.GOOGLE_SERVICES_JSON ?? './google-services.json';

/** Adds Crashlytics to app.json when both Firebase services files exist. Its config plugins fail without them. */
module.exports = function addCrashlytics({ config }) {
  if (!existsSync(IOS_SERVICES_FILE) || !existsSync(ANDROID_SERVICES_FILE)) return config;
  return {
    ...config,
    ios: { ...config.ios, googleServicesFile: IOS_SERVICES_FILE },
    android: { ...config.android, googleServicesFile: ANDROID_SERVICES_FILE },
    plugins: [...config.plugins, '@react-native-firebase/app', '@react-native-firebase/crashlytics'],
  };
};
