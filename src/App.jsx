import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import ConfirmationProvider from '@components/organisms/ConfirmationProvider';
import ErrorBoundary from '@components/organisms/ErrorBoundary';
import OverlayHost from '@components/organisms/OverlayHost';
import ToastHost from '@components/organisms/ToastHost';
import { AppearanceProvider, PaperThemeProvider } from '@context/AppearanceContext';
import { ServicesContext } from '@context/ServicesContext';
import { SessionProvider } from '@context/SessionContext';
import RootNavigator from '@navigation/RootNavigator';

/** @param {{ services: import('@context/ServicesContext').Services }} props */
export default function App({ services }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <AppearanceProvider>
              <ErrorBoundary>
                <SessionProvider>
                  <PaperThemeProvider>
                    {/* Overlays are rendered at their host, so it is inside every context that they use. */}
                    <OverlayHost>
                      <ConfirmationProvider>
                        <RootNavigator />
                      </ConfirmationProvider>
                    </OverlayHost>
                  </PaperThemeProvider>
                </SessionProvider>
              </ErrorBoundary>
              <ToastHost />
            </AppearanceProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
