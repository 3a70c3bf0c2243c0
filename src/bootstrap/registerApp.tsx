import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { Fragment, type ComponentType, type PropsWithChildren, type ReactNode } from 'react';

import type { Services } from '@/services/Services';

import { ApplicationProvider } from './ApplicationProvider';

/** Registers the app. `Frame` wraps the routes and can use the application's hooks. */
export function registerApp(
  createServices: () => Services,
  Frame: ComponentType<PropsWithChildren> = Fragment,
): void {
  void SplashScreen.preventAutoHideAsync();
  const services = createServices();
  const routes = require.context('../../app');

  function App(): ReactNode {
    return (
      <ApplicationProvider services={services}>
        <Frame>
          <ExpoRoot context={routes} />
        </Frame>
      </ApplicationProvider>
    );
  }
  registerRootComponent(App);
}
