const { existsSync } = require('node:fs');
const path = require('node:path');

const servicesFiles = {
  ios: process.env.GOOGLE_SERVICES_PLIST ?? './GoogleService-Info.plist',
  android: process.env.GOOGLE_SERVICES_JSON ?? './google-services.json',
};

// CocoaPods and Gradle load this file from their own directories.
const isFirebaseConfigured = Object.values(servicesFiles).some((file) => existsSync(path.resolve(__dirname, file)));

module.exports = { isFirebaseConfigured, servicesFiles };
