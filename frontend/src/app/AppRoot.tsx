import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { type MD3Theme, PaperProvider, useTheme } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { OverlayHost, ToastProvider } from '../components/ui';
import { RuntimeContext } from '../hooks';
import { RootNavigator } from '../navigation/RootNavigator';
import type { DeviceServices } from '../services/deviceServices';
import { FONT_ASSETS, PAPER_THEME } from '../theme';
import { RenderErrorBoundary } from './RenderErrorBoundary';
import { StartupErrorView } from './StartupErrorView';
import { useCurrentRuntime } from './useCurrentRuntime';

export function AppRoot({ services, overlay }: { services: DeviceServices; overlay?: ReactNode }) {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const { runtime, error, restartRuntime } = useCurrentRuntime(services);
  // Merges with Paper's light theme. Importing `MD3LightTheme` would bundle the whole library.
  const paperTheme = useTheme<MD3Theme>(PAPER_THEME);
  if (!areFontsLoaded && !fontError) return null;
  if (error) return <StartupErrorView error={error} onRetry={restartRuntime} />;
  if (!runtime) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <RuntimeContext value={runtime}>
          <StoreProvider key={runtime.session?.user.id} store={runtime.store}>
            <PaperProvider theme={paperTheme}>
              <ToastProvider>
                <StatusBar style="light" />
                <RenderErrorBoundary>
                  <OverlayHost>
                    <RootNavigator />
                  </OverlayHost>
                </RenderErrorBoundary>
                {overlay}
              </ToastProvider>
            </PaperProvider>
          </StoreProvider>
        </RuntimeContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
