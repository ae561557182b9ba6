import { useEffect, type ReactElement, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider } from 'react-redux';
import { RuntimeContext } from '@/hooks/useRuntime';
import { persistDeviceState } from '@/state/deviceState';
import type { Runtime } from '@/state/runtime';
import { KeyboardFrame } from './KeyboardFrame';
import { PreferencesProvider } from './PreferencesProvider';

export function AppProviders({
  runtime,
  children,
}: {
  runtime: Runtime;
  children: ReactNode;
}): ReactElement {
  useEffect(() => persistDeviceState(runtime.store, runtime.services.storage), [runtime]);
  return (
    <RuntimeContext value={runtime}>
      <Provider store={runtime.store}>
        <PreferencesProvider>
          <GestureHandlerRootView>
            <KeyboardFrame>{children}</KeyboardFrame>
          </GestureHandlerRootView>
        </PreferencesProvider>
      </Provider>
    </RuntimeContext>
  );
}
