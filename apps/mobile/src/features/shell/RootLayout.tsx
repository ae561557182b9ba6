import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { ToastHost } from '@/components/ToastHost';
import { useAppSelector } from '@/hooks/useAppStore';
import { useTheme } from '@/theme';

export function RootLayout(): ReactElement {
  const { scheme, colors } = useTheme();
  const isSignedIn = useAppSelector((state) => state.auth.credentials !== null);
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  return (
    <ThemeProvider
      value={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
    >
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <ToastHost>
        <Stack screenOptions={{ headerShown: false }}>
          <Stack.Protected guard={isSignedIn}>
            <Stack.Screen name="(app)" />
          </Stack.Protected>
          <Stack.Protected guard={!isSignedIn}>
            <Stack.Screen name="auth" />
          </Stack.Protected>
        </Stack>
      </ToastHost>
    </ThemeProvider>
  );
}
