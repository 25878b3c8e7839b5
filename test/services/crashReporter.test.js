function loadCrashReporter({ extra, loadCrashlytics }) {
  jest.resetModules();
  jest.doMock('expo-constants', () => ({ expoConfig: { extra } }));
  jest.doMock('@react-native-firebase/crashlytics', loadCrashlytics);
  return require('../../services/crashReporter').createCrashReporter();
}

describe('createCrashReporter', () => {
  const error = new Error('GET /me failed with status 500 (internal)');
  const extra = { isFirebaseConfigured: true };

  it('records an error with Crashlytics', () => {
    const crashlytics = { getCrashlytics: () => 'instance', recordError: jest.fn() };

    loadCrashReporter({ extra, loadCrashlytics: () => crashlytics }).recordError(error);

    expect(crashlytics.recordError).toHaveBeenCalledWith('instance', error);
  });

  it('drops the report when Crashlytics throws', () => {
    function getCrashlytics() {
      throw new Error('no Firebase app has been created');
    }

    expect(() =>
      loadCrashReporter({ extra, loadCrashlytics: () => ({ getCrashlytics }) }).recordError(error),
    ).not.toThrow();
  });

  it('does not load Crashlytics in a build without Firebase', () => {
    const loadCrashlytics = jest.fn();

    loadCrashReporter({ loadCrashlytics }).recordError(error);

    expect(loadCrashlytics).not.toHaveBeenCalled();
  });
});
