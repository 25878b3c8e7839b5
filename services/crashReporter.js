import Constants from 'expo-constants';

/** When Crashlytics fails, the report is dropped and the app carries on. */
function runIgnoringErrors(action) {
  try {
    action();
  } catch {
    // There is nowhere left to report this error.
  }
}

export function createCrashReporter() {
  if (!Constants.expoConfig.extra?.isFirebaseConfigured) return { recordError: () => {} };

  // Required here, not imported: the package throws on load in a build without its native modules.
  const { getCrashlytics, recordError } = require('@react-native-firebase/crashlytics');
  // The first call installs Crashlytics' handlers for uncaught errors and unhandled rejections.
  runIgnoringErrors(() => getCrashlytics());
  return { recordError: (error) => runIgnoringErrors(() => recordError(getCrashlytics(), error)) };
}
