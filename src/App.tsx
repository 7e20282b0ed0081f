import { useEffect, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
  type Metrics,
} from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { AppShell } from './shell/AppShell';
import { LaunchFailure } from './shell/LaunchFailure';
import { RelaunchProvider } from './shell/RelaunchContext';
import { useLaunch } from './shell/useLaunch';
import type { Services } from './services/Services';
import { ServicesProvider } from './services/ServicesContext';
import { useAppFonts } from './theme/useAppFonts';

interface AppProps {
  services: Services;
  windowMetrics?: Metrics | null;
}

export function App({ services, windowMetrics = initialWindowMetrics }: AppProps): ReactElement {
  const areFontsReady = useAppFonts();
  const { launch, relaunch } = useLaunch(services);
  const isReady = areFontsReady && launch.status !== 'loading';

  useEffect(() => {
    if (isReady) void services.splashScreen.hide();
  }, [isReady, services]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={windowMetrics}>
        <ServicesProvider value={services}>
          <RelaunchProvider value={relaunch}>
            {isReady && launch.status === 'failed' && <LaunchFailure error={launch.error} />}
            {isReady && launch.status === 'ready' && (
              <StoreProvider store={launch.store}>
                <AppShell repository={launch.repository} />
              </StoreProvider>
            )}
          </RelaunchProvider>
        </ServicesProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
