import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ReadErrorScreen } from '@/components/ErrorScreens';
import type { Services } from '@/services/types';
import { createRuntime, type Runtime } from '@/state/runtime';
import { AppProviders } from './AppProviders';

const FONTS = {
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_700Bold,
  ...MaterialCommunityIcons.font,
};

/** Holds the splash screen until the fonts and the stored sign-in are read. */
export function AppLoader({
  services,
  children,
}: {
  services: Services;
  children: ReactNode;
}): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const [runtime, setRuntime] = useState<Runtime | 'loading' | 'error'>('loading');
  const isReady = runtime !== 'loading' && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (runtime === 'loading') createRuntime(services).then(setRuntime, () => setRuntime('error'));
  }, [runtime, services]);
  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  if (runtime === 'error') {
    return (
      <SafeAreaProvider>
        <ReadErrorScreen onRetry={() => setRuntime('loading')} />
      </SafeAreaProvider>
    );
  }
  return <AppProviders runtime={runtime}>{children}</AppProviders>;
}
