import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

/**
 * Each Screen draws its own header. iOS 26 pops on a swipe from anywhere by default, which would
 * capture a dragged name or a tap that slides, so only the edge gesture is kept.
 */
export function HeaderlessStack(): ReactElement {
  return <Stack screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }} />;
}
