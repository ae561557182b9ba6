import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { AppLoader } from '@/features/shell/AppLoader';
import type { Services } from '@/services/types';

const routeContext = require.context('./app');

export function registerApp(services: Services): void {
  void preventAutoHideAsync();
  registerRootComponent(function App() {
    return (
      <AppLoader services={services}>
        <ExpoRoot context={routeContext} />
      </AppLoader>
    );
  });
}
