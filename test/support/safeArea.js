import packagedMock from 'react-native-safe-area-context/jest/mock';

export const SAFE_AREA_INSETS = { top: 59, right: 0, bottom: 34, left: 0 };

const METRICS = { frame: { x: 0, y: 0, width: 390, height: 844 }, insets: SAFE_AREA_INSETS };

/** The packaged mock, with the insets of a phone that has a notch instead of zeros. */
export const safeAreaMock = {
  ...packagedMock,
  SafeAreaProvider: (props) => <packagedMock.SafeAreaProvider {...props} initialMetrics={METRICS} />,
};
