import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import { expoCamera } from '@/services/camera/expoCamera';
import { createPhoneServices } from '@/services/createPhoneServices';
import { expoDevice } from '@/services/device/expoDevice';
import type { Services } from '@/services/Services';

import { getDevServerUrl } from './getDevServerUrl';
import { createBrowserFileStore } from './standIns/browserFileStore';
import { browserRecorder } from './standIns/browserRecorder';
import { browserSecureStore } from './standIns/browserSecureStore';
import { browserPrinter, browserSharing } from './standIns/browserSharing';
import { devClock } from './standIns/devClock';
import { createFakeBilling } from './standIns/fakeBilling';
import { createFakeNotifications } from './standIns/fakeNotifications';
import { createFetchFileTransfer } from './standIns/fetchFileTransfer';
import { withPermissionOverride } from './standIns/permissionOverrides';
import { BrowserDatePicker } from './standIns/pickers/BrowserDatePicker';
import { BrowserTimePicker } from './standIns/pickers/BrowserTimePicker';

/** Replaces what has no browser implementation. */
function createBrowserStandIns(): Partial<Services> {
  const documents = createBrowserFileStore('documents');
  const cache = createBrowserFileStore('cache');
  return {
    documents,
    cache,
    fileTransfer: createFetchFileTransfer({ documents, cache, fetch: (request) => fetch(request) }),
    secureStore: browserSecureStore,
    recorder: withPermissionOverride(browserRecorder, 'microphone', 'denied'),
    camera: withPermissionOverride(expoCamera, 'camera', false),
    dateTimePickers: { DatePicker: BrowserDatePicker, TimePicker: BrowserTimePicker },
    sharing: browserSharing,
    printer: browserPrinter,
    clock: devClock,
    notifications: createFakeNotifications({ keyValueStore: AsyncStorage, clock: devClock }),
    device: {
      ...expoDevice,
      getName: () => 'Browser preview',
      setAppearance: () => undefined,
      openSettings: async () => alert('On a phone this opens the system settings.'),
    },
  };
}

export function createDevServices(): Services {
  const services = {
    ...createPhoneServices(),
    ...(Platform.OS === 'web' ? createBrowserStandIns() : {}),
  };
  return { ...services, serverUrl: getDevServerUrl(), billing: createFakeBilling(services) };
}
