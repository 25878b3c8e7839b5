import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';

/** Crashlytics throws when Firebase is not configured. The report is then dropped and the app carries on. */
function runIgnoringErrors(action) {
  try {
    action();
  } catch {
    // There is nowhere left to report this error.
  }
}

export function createCrashReporter() {
  // The first call installs Crashlytics' handlers for uncaught errors and unhandled rejections.
  runIgnoringErrors(() => getCrashlytics());
  return { recordError: (error) => runIgnoringErrors(() => recordError(getCrashlytics(), error)) };
}
