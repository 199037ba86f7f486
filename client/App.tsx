import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand/react';

import { CrashBoundary } from '@/components/startup/CrashBoundary';
import { RecoveryResultDialog } from '@/components/startup/RecoveryResultDialog';
import { AppearanceProvider } from '@/components/ui/AppearanceProvider';
import { ICON_FONT_SOURCES } from '@/components/ui/AppIcon';
import { SnackbarProvider } from '@/components/ui/SnackbarProvider';
import { FONT_SOURCES } from '@/constants/typography';
import { AppNavigator } from '@/navigation/AppNavigator';
import { CrashScreen } from '@/screens/CrashScreen';
import type { AppServices } from '@/services/types';
import { createAppStore } from '@/store/appStore';
import { AppStoreContext } from '@/store/selectors';
import { synchronizeStore } from '@/store/synchronizeStore';
import { getAppContext } from '@/usecases/appContext';
import { deleteResidualData } from '@/usecases/lifecycle/deleteResidualData';

interface AppProps {
  services: AppServices;
}

/** Keeps the splash screen until the fonts and the database have both settled. */
function AppContent({ services }: AppProps): ReactNode {
  const [store] = useState(() => createAppStore(getAppContext(services)));
  useEffect(() => synchronizeStore(store), [store]);
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_SOURCES, ...ICON_FONT_SOURCES });
  const hasLoadEnded = useStore(store, (state) => Boolean(state.snapshot ?? state.failure));
  const recoveryResult = useStore(store, (state) => state.recoveryResult);
  const isSettled = hasLoadEnded && (areFontsLoaded || fontError !== null);
  useEffect(() => {
    if (!isSettled) return;
    hideSplashScreen();
    // Its file operations are synchronous, and would delay the first frame.
    requestIdleCallback(() => deleteResidualData(getAppContext(services)));
  }, [isSettled, services]);
  useEffect(() => {
    if (fontError) services.diagnostics.recordEvent({ operation: 'loadFonts', error: fontError });
  }, [fontError, services]);

  return (
    <AppStoreContext value={store}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <SnackbarProvider>
          {isSettled && <AppNavigator />}
          {recoveryResult && <RecoveryResultDialog {...recoveryResult} />}
        </SnackbarProvider>
      </SafeAreaProvider>
    </AppStoreContext>
  );
}

export function App({ services }: AppProps): ReactNode {
  const { useFontScale } = services.systemSettings;
  return (
    <AppearanceProvider fontScale={useFontScale()}>
      <CrashBoundary
        Fallback={CrashScreen}
        onError={(error) => services.diagnostics.recordEvent({ operation: 'renderScreen', error })}
      >
        <AppContent services={services} />
      </CrashBoundary>
    </AppearanceProvider>
  );
}
