import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { LoadedApp } from './LoadedApp';
import { ThemeProvider } from './ThemeProvider';
import { useStartup } from './useStartup';
import { FaultScreen } from '../components/screens/FaultScreen';
import { ReducedMotionContext, useSystemReducedMotion } from '../hooks/useMotion';
import { ServicesContext } from '../hooks/useServices';
import type { Services } from '../services/types';
import { FONT_ASSETS } from '../theme/fonts';

export function App({ services }: { services: Services }) {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const { startup, retryStartup } = useStartup(services);
  const isMotionReduced = useSystemReducedMotion();
  const isReady = startup !== null && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);
  if (!isReady) return null;

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <ReducedMotionContext value={isMotionReduced}>
            {'store' in startup ? (
              <Provider store={startup.store}>
                <LoadedApp />
              </Provider>
            ) : (
              <ThemeProvider theme="system">
                <FaultScreen fault={startup.fault} onRetry={retryStartup} />
              </ThemeProvider>
            )}
          </ReducedMotionContext>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
