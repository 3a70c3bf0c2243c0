import { Platform } from 'react-native';

import { createPhoneServices } from '@/services/createPhoneServices';
import type { Services } from '@/services/Services';

import { createBrowserFileStore } from './standIns/browserFileStore';
import { browserSecureStore } from './standIns/browserSecureStore';

/** Replaces what has no browser implementation. */
function createBrowserStandIns(): Partial<Services> {
  return {
    documents: createBrowserFileStore('documents'),
    cache: createBrowserFileStore('cache'),
    secureStore: browserSecureStore,
  };
}

export function createDevServices(): Services {
  return {
    ...createPhoneServices(),
    ...(Platform.OS === 'web' ? createBrowserStandIns() : {}),
  };
}
