import { renderRouter } from 'expo-router/testing-library';
import { useEffect, type PropsWithChildren } from 'react';

import type { Application } from '@/application/createApplication';
import { ApplicationProvider } from '@/bootstrap/ApplicationProvider';
import { useApplication } from '@/hooks/useApplication';

import { createTestServices, type TestServices } from './createTestServices';
import { createMemoryDatabase } from './sqlJsConnection';

// Compiling SQLite takes real time, which a wait on the router's fake timers does not allow for.
beforeAll(() => createMemoryDatabase().open());

/**
 * Renders the real routes. To start with data, open a test journal on `services` first.
 * A null `initialUrl` makes the router ask the system for the link that started the app.
 */
export function renderApp({
  services = createTestServices(),
  initialUrl = '/',
}: { services?: TestServices; initialUrl?: string | null } = {}) {
  let runningApplication: Application | undefined;
  function ApplicationProbe() {
    const application = useApplication();
    useEffect(() => void (runningApplication = application), [application]);
    return null;
  }
  function Provider({ children }: PropsWithChildren) {
    return (
      <ApplicationProvider services={services}>
        <ApplicationProbe />
        {children}
      </ApplicationProvider>
    );
  }
  return {
    services,
    router: renderRouter('./app', { initialUrl: initialUrl as string, wrapper: Provider }),
    /** Available once a screen is shown. Writes to its journal refresh the screens, as sync does. */
    getApplication: () => runningApplication!,
  };
}
