import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import ConfirmationProvider from '@components/organisms/ConfirmationProvider';
import ErrorBoundary from '@components/organisms/ErrorBoundary';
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
                  {/* Paper renders dialogs at its provider, so the provider is inside every context that they use. */}
                  <PaperThemeProvider>
                    <ConfirmationProvider>
                      <RootNavigator />
                    </ConfirmationProvider>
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
