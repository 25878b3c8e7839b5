import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import ToastHost from './components/overlays/ToastHost';
import RuntimeProvider from './components/RuntimeProvider';
import { fonts } from './constants/theme';
import RootNavigator from './navigation/RootNavigator';
import RecoveryScreen from './screens/RecoveryScreen';
import { createAppRuntime } from './stores/appRuntime';

const FONT_FILES = {
  ...Ionicons.font,
  [fonts.regular]: require('./assets/fonts/Inter-Regular.ttf'),
  [fonts.medium]: require('./assets/fonts/Inter-Medium.ttf'),
  [fonts.semiBold]: require('./assets/fonts/Inter-SemiBold.ttf'),
  [fonts.bold]: require('./assets/fonts/Inter-Bold.ttf'),
  [fonts.extraBold]: require('./assets/fonts/Inter-ExtraBold.ttf'),
};

export default function App({ services }) {
  const [runtime] = useState(() => createAppRuntime(services));
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  if (!areFontsLoaded && !fontError) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <StatusBar style="dark" />
          <ErrorBoundary
            FallbackComponent={RecoveryScreen}
            onReset={runtime.discardStoredCache}
            onError={(error) => services.crashReporter.recordError(error)}
          >
            <RuntimeProvider runtime={runtime}>
              <RootNavigator />
            </RuntimeProvider>
          </ErrorBoundary>
          <ToastHost />
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
