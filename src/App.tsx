import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from './components/ErrorBoundary';
import { ToastProvider } from './components/ToastProvider';
import { RootNavigator } from './navigation/RootNavigator';
import { ThemedNavigationContainer } from './navigation/ThemedNavigationContainer';
import { PreferredThemeProvider } from './screens/settings/PreferredThemeProvider';
import type { Services } from './services/create-services';
import { ServicesProvider } from './state/ServicesProvider';

// RootNavigator hides the splash screen, or ErrorBoundary if the first screen fails to render.
void preventAutoHideAsync();

export function App({ services }: { services: Services }): ReactNode {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ServicesProvider services={services}>
          <PreferredThemeProvider>
            <ErrorBoundary onError={hideSplashScreen}>
              <ToastProvider>
                <ThemedNavigationContainer>
                  <RootNavigator />
                </ThemedNavigationContainer>
              </ToastProvider>
            </ErrorBoundary>
          </PreferredThemeProvider>
        </ServicesProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
