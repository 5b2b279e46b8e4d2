import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { CrashFallback } from '@/components/layout/CrashFallback';
import { KeyboardProvider } from '@/components/layout/keyboard';
import { ConfirmationHost } from '@/components/ui/Confirmation';
import { ToastHost } from '@/components/ui/Toast';
import { fontAssets } from '@/constants/fonts';
import { ThemeProvider } from '@/contexts/theme';
import { listenForLinks } from '@/navigation/linking';
import { RootNavigator } from '@/navigation/RootNavigator';
import { type AppServices, setServices } from '@/services/registry';
import { restoreState, startSynchronization } from '@/store/lifecycle';

export function App({ services }: { services: AppServices }) {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const [isRestored, setIsRestored] = useState(false);
  const isReady = isRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    setServices(services);
    void restoreState().finally(() => setIsRestored(true));
    return listenForLinks();
  }, [services]);
  useEffect(() => (isRestored ? startSynchronization() : undefined), [isRestored]);
  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <SafeAreaProvider>
      <KeyboardProvider>
        <ThemeProvider>
          <ErrorBoundary FallbackComponent={CrashFallback}>
            <RootNavigator />
          </ErrorBoundary>
          <ConfirmationHost />
          <ToastHost />
        </ThemeProvider>
      </KeyboardProvider>
    </SafeAreaProvider>
  );
}
