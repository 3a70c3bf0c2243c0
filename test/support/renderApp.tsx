import { renderRouter } from 'expo-router/testing-library';
import type { PropsWithChildren } from 'react';

import { ApplicationProvider } from '@/bootstrap/ApplicationProvider';

import { createTestServices, type TestServices } from './createTestServices';

/** Renders the real routes. To start with data, open a test journal on `services` first. */
export function renderApp({
  services = createTestServices(),
  initialUrl = '/',
}: { services?: TestServices; initialUrl?: string } = {}) {
  function Provider({ children }: PropsWithChildren) {
    return <ApplicationProvider services={services}>{children}</ApplicationProvider>;
  }
  return { services, router: renderRouter('./app', { initialUrl, wrapper: Provider }) };
}
