export const fakeCrashReporter = {
  recordError: (error) => console.info(`Fake crash report: ${error.message}`),
};
