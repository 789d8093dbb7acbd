import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactElement } from 'react';

import type { Services } from '@services/services';
import type { Stores } from '@state/createStores';

import { AppProviders } from './AppProviders';

/** Registers the root component. The root layout hides the splash screen when it is ready. */
export function registerApp(services: Services, stores: Stores): void {
  void SplashScreen.preventAutoHideAsync();
  const routeContext = require.context('../app');

  function App(): ReactElement {
    return (
      <AppProviders services={services} stores={stores}>
        <ExpoRoot context={routeContext} />
      </AppProviders>
    );
  }

  registerRootComponent(App);
}
