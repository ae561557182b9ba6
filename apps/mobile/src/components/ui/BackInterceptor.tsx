import { useFocusEffect, useNavigation } from 'expo-router';
import { useCallback, useLayoutEffect, useRef } from 'react';
import { BackHandler, Platform } from 'react-native';

/**
 * While its screen is focused, routes Android's back button to `onBack` and disables iOS's swipe
 * gesture. Both would otherwise pop the route without calling `onBack`.
 */
export function BackInterceptor({ onBack }: { onBack: () => void }): null {
  const navigation = useNavigation();
  // The newest BackHandler listener runs first, so resubscribing would preempt an open sheet.
  const latestOnBack = useRef(onBack);
  useLayoutEffect(() => {
    latestOnBack.current = onBack;
  });

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS === 'android') {
        const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
          latestOnBack.current();
          return true;
        });
        return () => subscription.remove();
      }
      const setGestureEnabled = (gestureEnabled: boolean): void => {
        navigation.setOptions({ gestureEnabled });
        // The enclosing stack has its own recognizer, which pops the whole nested stack.
        navigation.getParent()?.setOptions({ gestureEnabled });
      };
      setGestureEnabled(false);
      return () => setGestureEnabled(true);
    }, [navigation]),
  );
  return null;
}
