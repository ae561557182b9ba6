import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { createThemedStyles } from '@/theme';

/**
 * Resizes the whole app above the keyboard, which edge-to-edge Android no longer does. It is the
 * only KeyboardAvoidingView, because one that mounts under an open keyboard receives no event. It
 * encloses the router's SafeAreaProvider, so that the bottom inset is 0 above the keyboard.
 */
export function KeyboardFrame({ children }: { children: ReactNode }): ReactElement {
  return (
    <KeyboardAvoidingView behavior="padding" style={useStyles().frame}>
      {children}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { flex: 1, backgroundColor: colors.background },
}));
