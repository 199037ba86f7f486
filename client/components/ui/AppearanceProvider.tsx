import { StatusBar } from 'expo-status-bar';
import { useMemo, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { DARK_COLORS, LIGHT_COLORS } from '@/constants/colors';
import { AppearanceContext } from '@/hooks/useAppearance';

interface AppearanceProviderProps {
  fontScale: number;
  children: ReactNode;
}

export function AppearanceProvider({ fontScale, children }: AppearanceProviderProps): ReactNode {
  const isDark = useColorScheme() === 'dark';
  const appearance = useMemo(
    () => ({ isDark, fontScale, colors: isDark ? DARK_COLORS : LIGHT_COLORS }),
    [isDark, fontScale],
  );
  return (
    <AppearanceContext value={appearance}>
      <StatusBar style="auto" />
      {children}
    </AppearanceContext>
  );
}
